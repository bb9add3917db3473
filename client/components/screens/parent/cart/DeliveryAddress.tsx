import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AddressPicker } from "@/components/selectors/AddressPicker";
import { Banner } from "@/components/ui/Banner";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useAddressesQuery } from "@/hooks/addresses";
import { useCart, useCartActions } from "@/hooks/cart";
import { describeAddress } from "@/utils/address";

/** The address chosen for this cart, or else the default, which the server lists first. */
export function useDeliveryAddress() {
  const addresses = useAddressesQuery().data;
  const chosenId = useCart((cart) => cart.addressId);
  return addresses?.find((address) => address.id === chosenId) ?? addresses?.[0];
}

export function DeliveryAddress() {
  const { t } = useTranslation();
  const { data: addresses, error, isLoading, refetch } = useAddressesQuery();
  const address = useDeliveryAddress();
  const { selectAddress } = useCartActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const icon = <IconTile icon="location-outline" />;
  return (
    <>
      <SectionHeading title={t("cart.deliverTo")} />
      {isLoading && <RowsSkeleton count={1} />}
      {!addresses && !isLoading && (
        <Banner
          message={error?.message ?? t("common.errors.offline")}
          action={{ label: t("common.retry"), onPress: refetch }}
        />
      )}
      {addresses && (
        <RowGroup>
          {address ? (
            <ListRow
              leading={icon}
              {...describeAddress(address)}
              onPress={() => setIsPickerOpen(true)}
            />
          ) : (
            <ListRow
              leading={icon}
              title={t("addresses.add")}
              onPress={() => router.push("/addresses/new")}
            />
          )}
        </RowGroup>
      )}
      <AddressPicker
        title={t("cart.deliverTo")}
        isOpen={isPickerOpen}
        addresses={addresses ?? []}
        selectedId={address?.id}
        onSelect={selectAddress}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AddressPicker } from "@/components/selectors/AddressPicker";
import { IconTile } from "@/components/ui/IconTile";
import { InlineQueryView } from "@/components/ui/InlineQueryView";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAddressesQuery, useDeliveryAddress } from "@/hooks/addresses";
import { useCartActions } from "@/hooks/cart";
import { describeAddress } from "@/utils/address";

export function DeliveryAddress() {
  const { t } = useTranslation();
  const addressesQuery = useAddressesQuery();
  const address = useDeliveryAddress();
  const { selectAddress } = useCartActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const icon = <IconTile icon="location-outline" />;
  return (
    <>
      <SectionHeading title={t("cart.deliverTo")} />
      <InlineQueryView query={addressesQuery}>
        {() => (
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
      </InlineQueryView>
      <AddressPicker
        title={t("cart.deliverTo")}
        isOpen={isPickerOpen}
        addresses={addressesQuery.data ?? []}
        selectedId={address?.id}
        onSelect={selectAddress}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

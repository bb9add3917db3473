import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AddressPicker } from "@/components/selectors/AddressPicker";
import { InputFrame } from "@/components/ui/InputFrame";
import { PickerButton } from "@/components/ui/PickerButton";
import { RadioRow } from "@/components/ui/RadioRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useFormInput } from "@/components/ui/useFormInput";
import { useAddressesQuery } from "@/hooks/addresses";
import { describeAddress } from "@/utils/address";

import type { ReturnControl } from "./returnForm";
import { getMethodLabel, METHOD_ICONS } from "./returnMethods";

const ALL_METHODS = ["shop", "parcel", "pickup"] as const;

type ReturnMethodInputProps = { control: ReturnControl; options: Schema<"ReturnOptions"> };

/** The way an item goes back and, for a pickup, its address. */
export function ReturnMethodInput({ control, options }: ReturnMethodInputProps) {
  const { t } = useTranslation();
  const { value, onChange, errorMessage } = useFormInput(control, "method");
  return (
    <>
      <InputFrame label={t("returns.methodQuestion")} errorMessage={errorMessage}>
        <RowGroup role="radiogroup" aria-label={t("returns.methodQuestion")}>
          {ALL_METHODS.map((method) => {
            const isAvailable = options.methods.includes(method);
            return (
              <RadioRow
                key={method}
                icon={METHOD_ICONS[method]}
                title={getMethodLabel(method, options.handlesReturns)}
                subtitle={isAvailable ? undefined : t("returns.noShop")}
                isDisabled={!isAvailable}
                isSelected={method === value}
                onSelect={() => onChange(method)}
              />
            );
          })}
        </RowGroup>
      </InputFrame>
      {value === "pickup" && <PickupAddressInput control={control} />}
    </>
  );
}

function PickupAddressInput({ control }: { control: ReturnControl }) {
  const { t } = useTranslation();
  const { value: address, onChange, errorMessage } = useFormInput(control, "pickupAddress");
  const addressesQuery = useAddressesQuery();
  const addresses = addressesQuery.data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // An address that the parent adds from the picker is the one that they mean to use.
  const listedAddressesRef = useRef<typeof addresses>(undefined);
  useEffect(() => {
    const listedAddresses = listedAddressesRef.current;
    if (!listedAddresses) return;
    const added = addresses?.find(({ id }) => !listedAddresses.some((listed) => listed.id === id));
    if (!added) return;
    listedAddressesRef.current = undefined;
    onChange(added);
  }, [addresses, onChange]);

  return (
    <>
      <PickerButton
        label={t("returns.pickupAddress")}
        placeholder={t("returns.chooseAddress")}
        valueLabel={address ? describeAddress(address).title : undefined}
        errorMessage={errorMessage ?? addressesQuery.error?.message}
        onPress={() => {
          if (addressesQuery.isError) void addressesQuery.refetch();
          listedAddressesRef.current = addresses;
          setIsPickerOpen(true);
        }}
      />
      <AddressPicker
        title={t("returns.pickupAddress")}
        isOpen={isPickerOpen}
        addresses={addresses ?? []}
        selectedId={address?.id}
        newAddressHref="/addresses/new?source=account"
        onSelect={(addressId) => onChange(addresses?.find(({ id }) => id === addressId))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

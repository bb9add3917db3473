import { router, type Href } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { RadioRow } from "@/components/ui/RadioRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { describeAddress } from "@/utils/address";

type AddressPickerProps = {
  title: string;
  isOpen: boolean;
  addresses: Schema<"SavedAddress">[];
  selectedId: string | undefined;
  /** By default, the form that also chooses the new address for the cart. */
  newAddressHref?: Href;
  onSelect(addressId: string): void;
  onClose(): void;
};

export function AddressPicker({
  title,
  isOpen,
  addresses,
  selectedId,
  newAddressHref = "/addresses/new",
  onSelect,
  onClose,
}: AddressPickerProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      {addresses.length > 0 && (
        <RowGroup role="radiogroup">
          {addresses.map((address) => (
            <RadioRow
              key={address.id}
              {...describeAddress(address)}
              isSelected={address.id === selectedId}
              onSelect={() => {
                onSelect(address.id);
                onClose();
              }}
            />
          ))}
        </RowGroup>
      )}
      <Button
        variant="tonal"
        icon="add"
        label={t("addresses.add")}
        onPress={() => {
          onClose();
          router.push(newAddressHref);
        }}
      />
    </Sheet>
  );
}

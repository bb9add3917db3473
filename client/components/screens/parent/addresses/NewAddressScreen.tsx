import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { useCreateAddressMutation } from "@/hooks/addresses";
import { useCartActions } from "@/hooks/cart";

import { AddressForm } from "./AddressForm";

/** The new address becomes the cart's, unless it was added from Account. */
export function NewAddressScreen() {
  const { t } = useTranslation();
  const { source } = useLocalSearchParams<{ source?: "account" }>();
  const createAddress = useCreateAddressMutation();
  const { selectAddress } = useCartActions();
  return (
    <AddressForm
      title={t("addresses.newTitle")}
      onSubmit={async (address) => {
        const { id } = await createAddress.mutateAsync(address);
        if (source !== "account") selectAddress(id);
      }}
    />
  );
}

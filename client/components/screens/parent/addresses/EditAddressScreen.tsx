import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { FormSkeleton } from "@/components/ui/Skeleton";
import { useAddressesQuery, useUpdateAddressMutation } from "@/hooks/addresses";

import { AddressForm } from "./AddressForm";

export function EditAddressScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const addressesQuery = useAddressesQuery();
  const updateAddress = useUpdateAddressMutation(id);
  const address = addressesQuery.data?.find((candidate) => candidate.id === id);
  const title = t("addresses.editTitle");

  if (address)
    return <AddressForm title={title} address={address} onSubmit={updateAddress.mutateAsync} />;
  return (
    <Screen title={title}>
      <QueryView query={addressesQuery} skeleton={<FormSkeleton inputCount={6} />}>
        {() => <Redirect href="/addresses" />}
      </QueryView>
    </Screen>
  );
}

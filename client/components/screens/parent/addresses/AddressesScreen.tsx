import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { useAddressesQuery } from "@/hooks/addresses";

import { AddressCard } from "./AddressCard";

export function AddressesScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("addresses.title")}
      footer={
        <Button
          icon="add"
          label={t("addresses.add")}
          onPress={() => router.push("/addresses/new?source=account")}
        />
      }
    >
      <QueryList
        query={useAddressesQuery()}
        getKey={(address) => address.id}
        renderItem={(address) => <AddressCard address={address} />}
        empty={
          <IllustratedMessage
            illustration="house"
            title={t("addresses.emptyTitle")}
            message={t("addresses.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

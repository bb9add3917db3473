import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { useDefaultAddressMutation, useDeleteAddressMutation } from "@/hooks/addresses";
import { useCartActions } from "@/hooks/cart";
import { requestConfirmation } from "@/stores/confirmation";
import { showSnackbar } from "@/stores/snackbar";
import { describeAddress } from "@/utils/address";
import { joinDetails } from "@/utils/format";

export function AddressCard({ address }: { address: Schema<"SavedAddress"> }) {
  const { t } = useTranslation();
  const setDefault = useDefaultAddressMutation(address.id);
  const deleteAddress = useDeleteAddressMutation(address.id);
  const { selectAddress } = useCartActions();
  const { title, subtitle } = describeAddress(address);
  const contact = joinDetails(address.recipientName, address.phone);

  function makeDefault() {
    setDefault.mutate(undefined, {
      onSuccess: () => {
        // The cart would otherwise keep an address that was chosen for an earlier order.
        selectAddress(address.id);
        showSnackbar({ message: t("addresses.defaultChanged") });
      },
    });
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t("addresses.deleteTitle"),
      message: t("addresses.deleteMessage", { address: title }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed && !deleteAddress.isPending) deleteAddress.mutate();
  }

  return (
    <Card className="gap-2 pb-2">
      <View className="flex-row gap-3">
        <IconTile icon="location-outline" tone={address.isDefault ? "brand" : "neutral"} />
        <View className="flex-1">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="secondary">{subtitle}</AppText>
          {!!contact && <AppText variant="secondary">{contact}</AppText>}
        </View>
      </View>
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1 items-start">
          {address.isDefault ? (
            <Badge tone="brand" icon="checkmark-circle" label={t("addresses.default")} />
          ) : (
            <Button
              isSmall
              variant="outline"
              label={t("addresses.makeDefault")}
              accessibilityLabel={`${t("addresses.makeDefault")}: ${title}`}
              isBusy={setDefault.isPending}
              onPress={makeDefault}
            />
          )}
        </View>
        <IconButton
          isPlain
          icon="create-outline"
          accessibilityLabel={`${t("common.edit")}: ${title}`}
          onPress={() => router.push(`/addresses/${address.id}`)}
        />
        <IconButton
          isPlain
          icon="trash-outline"
          accessibilityLabel={`${t("common.delete")}: ${title}`}
          onPress={confirmDeletion}
        />
      </View>
    </Card>
  );
}

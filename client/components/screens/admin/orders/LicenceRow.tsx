import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { useReplaceLicenceMutation } from "@/hooks/adminOrders";
import { formatDate } from "@/utils/format";

import { ConfirmedActionButton } from "./ConfirmedActionButton";

type LicenceRowProps = { licence: Schema<"AdminLicence">; productId: string };

export function LicenceRow({ licence, productId }: LicenceRowProps) {
  const { t } = useTranslation();
  const { id, codeSuffix, viewedAt, canReplace } = licence;
  const replaceLicence = useReplaceLicenceMutation(id);
  return (
    <View className="mx-3.5 mb-3 min-h-11 flex-row items-center gap-2.5 rounded-xl bg-canvas py-1.5 pl-3">
      <Icon name="key-outline" color={codeSuffix ? "brand" : "warning"} />
      {codeSuffix ? (
        <View accessible className="flex-1">
          <AppText variant="label">{t("adminOrders.licence.code", { codeSuffix })}</AppText>
          <AppText variant="caption">
            {viewedAt
              ? t("adminOrders.licence.viewed", { date: formatDate(viewedAt) })
              : t("adminOrders.licence.notViewed")}
          </AppText>
        </View>
      ) : (
        <>
          <AppText variant="label" className="flex-1">
            {t("adminOrders.licence.pending")}
          </AppText>
          <Button
            isSmall
            variant="text"
            className="max-w-[50%]"
            label={t("adminCatalogue.pool.import")}
            onPress={() => router.push(`/admin/imports/licence-codes?productId=${productId}`)}
          />
        </>
      )}
      {canReplace && (
        <ConfirmedActionButton
          {...t("adminOrders.licence.replace", { returnObjects: true })}
          variant="text"
          className="px-3"
          onConfirm={() => replaceLicence.mutateAsync()}
        />
      )}
    </View>
  );
}

import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { RowContent } from "@/components/ui/ListRow";
import { useResendNoticeMutation } from "@/hooks/adminOrders";
import { formatDateTime, joinDetails } from "@/utils/format";

import { ButtonRow } from "./ButtonRow";
import { ConfirmedActionButton } from "./ConfirmedActionButton";

export function NoticeRow({ notice }: { notice: Schema<"AdminNotice"> }) {
  const { t } = useTranslation();
  const resendNotice = useResendNoticeMutation(notice.id);
  const { supplierName, noticeEmail, sentAt, hasFailed, isOverdue } = notice;
  return (
    <View className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <RowContent
          leading={
            <IconTile
              icon={sentAt ? "mail-outline" : "time-outline"}
              tone={hasFailed ? "danger" : "neutral"}
            />
          }
          title={joinDetails(t(`adminOrders.notice.kind.${notice.kind}`), supplierName)}
          subtitle={joinDetails(
            t("adminOrders.notice.number", { number: notice.number }),
            sentAt ? formatDateTime(sentAt) : t("adminOrders.notice.unsent"),
          )}
        />
      </View>
      {hasFailed && (
        <Banner tone="danger" message={t("adminOrders.notice.failed", { noticeEmail })} />
      )}
      {isOverdue && <Banner tone="warning" message={t("adminOrders.notice.overdue")} />}
      {(hasFailed || notice.canResend) && (
        <ButtonRow>
          {hasFailed && (
            <Button
              isSmall
              variant="tonal"
              className="grow"
              label={t("adminOrders.notice.editEmail")}
              onPress={() => router.push(`/admin/suppliers/${notice.supplierId}`)}
            />
          )}
          {notice.canResend && (
            <ConfirmedActionButton
              {...t("adminOrders.notice.resend", { returnObjects: true, noticeEmail })}
              variant="outline"
              onConfirm={() => resendNotice.mutateAsync()}
            />
          )}
        </ButtonRow>
      )}
    </View>
  );
}

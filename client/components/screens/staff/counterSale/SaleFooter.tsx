import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { RowContent } from "@/components/ui/ListRow";
import { useIsOnline } from "@/hooks/connectivity";
import { requestConfirmation } from "@/stores/confirmation";
import { formatPrice } from "@/utils/format";

import type { useRecordSale } from "./useRecordSale";
import { useSaleDraft } from "./useSaleDraft";

type SaleFooterProps = { recorder: ReturnType<typeof useRecordSale>; onChoosePayment(): void };

export function SaleFooter({ recorder, onChoosePayment }: SaleFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { unitCount, totalCents, hasShortage, pendingSale, refusalMessage } = useSaleDraft();

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t("counterSale.unconfirmed.discardTitle"),
      message: t("counterSale.unconfirmed.discardMessage"),
      confirmLabel: t("common.discard.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) recorder.discardPendingSale();
  }

  return (
    <>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t("counterSale.offline")} />}
      <ErrorBanner error={{ message: refusalMessage }} />
      <View className="flex-row items-center gap-3">
        <RowContent
          title={t("common.total")}
          subtitle={
            hasShortage ? t("counterSale.shortage") : t("common.itemCount", { count: unitCount })
          }
          trailing={<AppText variant="headline">{formatPrice(totalCents)}</AppText>}
        />
      </View>
      {pendingSale && !recorder.isSending ? (
        <>
          <Banner
            tone="warning"
            message={t("counterSale.unconfirmed.message")}
            action={{ label: t("common.discard.confirm"), onPress: confirmDiscard }}
          />
          <Button
            label={t("counterSale.unconfirmed.retry")}
            isDisabled={!isOnline}
            onPress={() => recorder.recordSale(pendingSale.paymentMethod)}
          />
        </>
      ) : (
        <Button
          label={t("counterSale.record")}
          isDisabled={hasShortage || !isOnline}
          isBusy={recorder.isSending}
          onPress={onChoosePayment}
        />
      )}
    </>
  );
}

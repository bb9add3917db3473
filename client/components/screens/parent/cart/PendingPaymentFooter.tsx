import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { RowContent } from "@/components/ui/ListRow";
import { useCheckout } from "@/hooks/checkout";
import { useIsOnline } from "@/hooks/connectivity";
import { useServices } from "@/services/ServicesContext";
import { useColorResolver } from "@/theme/palette";

export function PendingPaymentFooter() {
  const { t } = useTranslation();
  const resolveColor = useColorResolver();
  const { paymentSheet } = useServices();
  const { authorizationUrl, cancel, isCancelling } = useCheckout();
  const onlineMessage = authorizationUrl
    ? t("checkout.finishAtBank")
    : t("checkout.checkingMessage");
  return (
    <>
      <View role="status" className="mb-1 flex-row items-center gap-3">
        <RowContent
          leading={<ActivityIndicator aria-hidden color={resolveColor("brand")} />}
          title={t("checkout.checking")}
          subtitle={useIsOnline() ? onlineMessage : t("checkout.checkingOffline")}
        />
      </View>
      {authorizationUrl && (
        <Button
          icon="open-outline"
          label={t("checkout.openBank")}
          onPress={() => paymentSheet.openAuthorization(authorizationUrl)}
        />
      )}
      <Button
        variant="outline"
        label={t("checkout.cancel")}
        isBusy={isCancelling}
        onPress={cancel}
      />
    </>
  );
}

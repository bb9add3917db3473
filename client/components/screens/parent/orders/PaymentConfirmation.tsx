import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ILLUSTRATIONS } from "@/theme/illustrations";

export function PaymentConfirmation() {
  const { t } = useTranslation();
  return (
    <View role="status" className="flex-row items-center gap-3 rounded-2xl bg-brand-subtle p-4">
      <Image accessibilityLabel="" source={ILLUSTRATIONS.supplyPack} className="h-20 w-20" />
      <View className="flex-1 gap-1">
        <AppText variant="section">{t("checkout.paid")}</AppText>
        <AppText variant="secondary" className="text-brand">
          {t("checkout.paidMessage")}
        </AppText>
      </View>
    </View>
  );
}

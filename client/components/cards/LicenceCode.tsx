import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { useLicenceView } from "@/hooks/licences";
import { copyToClipboard } from "@/utils/feedback";

import { CopyableValue } from "./CopyableValue";

/** A licence's code: on hold, pending, behind "Show code", or in clear. Every screen shows codes through this. */
export function LicenceCode({ licence }: { licence: Schema<"Licence"> }) {
  const { t } = useTranslation();
  const { isCodeVisible, recordView } = useLicenceView(licence);
  const { code, classroomUrl, productName: name } = licence;

  if (!code) {
    const state = licence.isOnHold ? "onHold" : "pending";
    return (
      <View className="items-start gap-1.5">
        <Badge tone="warning" icon="time-outline" label={t(`licences.${state}`)} />
        <AppText variant="secondary">{t(`licences.${state}Message`)}</AppText>
      </View>
    );
  }
  if (!isCodeVisible) {
    return (
      <View className="gap-1.5">
        <Button
          variant="tonal"
          icon="eye-outline"
          label={t("licences.show")}
          accessibilityLabel={t("licences.showFor", { name })}
          className="min-h-11"
          onPress={recordView}
        />
        <AppText variant="caption" className="text-center">
          {t("licences.viewWarning")}
        </AppText>
      </View>
    );
  }
  const copyCode = () => {
    recordView();
    return copyToClipboard(code, t("licences.copied"));
  };
  return (
    <View className="gap-2">
      <CopyableValue
        isCode
        value={code}
        copyLabel={t("licences.copyFor", { name })}
        onCopy={() => void copyCode()}
      />
      {classroomUrl && (
        <Button
          isSmall
          variant="outline"
          icon="open-outline"
          label={t("licences.openClassroom")}
          className="min-h-11"
          onPress={() => {
            // The platform asks for the code, and its page covers this screen.
            void copyCode();
            void openBrowserAsync(classroomUrl);
          }}
        />
      )}
    </View>
  );
}

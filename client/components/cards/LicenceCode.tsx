import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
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
  if (!isCodeVisible) return <MaskedCode productName={name} onReveal={recordView} />;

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

function MaskedCode({ productName, onReveal }: { productName: string; onReveal(): void }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2 rounded-xl bg-canvas pl-3">
        <Icon name="key-outline" size={18} color="foreground-muted" />
        <AppText
          aria-hidden
          variant="code"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          className="flex-1"
        >
          ••••-••••
        </AppText>
        <Button
          isSmall
          variant="text"
          label={t("licences.show")}
          accessibilityLabel={t("licences.showFor", { name: productName })}
          accessibilityHint={t("licences.viewWarning")}
          className="min-h-11"
          onPress={onReveal}
        />
      </View>
      <AppText variant="caption">{t("licences.viewWarning")}</AppText>
    </View>
  );
}

import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IllustratedMessage } from "@/components/ui/IllustratedMessage";

/** A route exports this as its ErrorBoundary, so that a render error takes down only that route. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-canvas">
      <IllustratedMessage
        illustration="cloud"
        title={t("common.errorTitle")}
        message={t("common.errors.unexpected")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    </View>
  );
}

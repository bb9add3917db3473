import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { IllustratedMessage } from "@/components/ui/IllustratedMessage";

/** A route exports this as its ErrorBoundary, so that a render error takes down only that route. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <SafeAreaView className="flex-1 bg-canvas">
      <ScrollView contentContainerClassName="grow justify-center">
        <IllustratedMessage
          illustration="cloud"
          title={t("common.errorTitle")}
          message={t("common.errors.unexpected")}
          action={{ label: t("common.retry"), onPress: retry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

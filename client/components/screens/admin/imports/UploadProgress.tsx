import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";

import { ProgressBar } from "../common/ProgressBar";

type UploadProgressProps = { fraction: number; isCommitting?: boolean };

export function UploadProgress({ fraction, isCommitting = false }: UploadProgressProps) {
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);
  const label =
    percent < 100
      ? t("imports.uploading", { percent })
      : t(isCommitting ? "imports.saving" : "imports.checking");
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2 py-1"
    >
      <ProgressBar percent={percent} />
      <AppText variant="secondary">{label}</AppText>
    </View>
  );
}

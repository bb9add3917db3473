import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import type { FileImport } from "@/hooks/imports";
import { requestConfirmation } from "@/stores/confirmation";
import { navigateBack } from "@/utils/navigation";

import { UploadProgress } from "./UploadProgress";

type ImportFooterProps = { kind: Schema<"ImportKind">; fileImport: FileImport };

/** The one next step of an import. */
export function ImportFooter({ kind, fileImport }: ImportFooterProps) {
  const { t } = useTranslation();
  const { upload, result, previewError, previewAgain, isCommitting } = fileImport;

  async function confirmAndCommit() {
    const heading = result?.unknownHeading;
    const isConfirmed =
      !heading ||
      (await requestConfirmation({
        title: t("imports.unknownHeading.title"),
        message: t("imports.unknownHeading.message", { heading }),
        confirmLabel: t("imports.unknownHeading.confirm"),
      }));
    if (isConfirmed) fileImport.commit();
  }

  if (fileImport.isCommitted) return <Button label={t("common.done")} onPress={navigateBack} />;
  if (previewError?.code === "encoding_unreadable") {
    return (
      <Button label={t("imports.readAsWindows")} onPress={() => previewAgain("windows-1252")} />
    );
  }
  if (previewError && !previewError.isRefusal) {
    return <Button label={t("common.retry")} onPress={previewAgain} />;
  }

  const changeCount = result ? result.createdCount + result.updatedCount : 0;
  if (changeCount > 0) {
    return (
      <>
        <ErrorBanner error={fileImport.commitError} />
        {isCommitting && <UploadProgress fraction={fileImport.uploadedFraction} isCommitting />}
        <Button
          label={t(`imports.kinds.${kind}.commit`, { count: changeCount })}
          isBusy={isCommitting}
          onPress={confirmAndCommit}
        />
      </>
    );
  }
  return (
    <>
      {result && (
        <AppText variant="secondary" className="text-center">
          {t("imports.nothingToImport")}
        </AppText>
      )}
      <Button
        icon="folder-open-outline"
        label={t(upload && !fileImport.isPreviewing ? "imports.chooseAnother" : "imports.choose")}
        isBusy={fileImport.isPreviewing}
        onPress={() => void fileImport.pickFile()}
      />
    </>
  );
}

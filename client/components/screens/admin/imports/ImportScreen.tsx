import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useFileImport, type FileImport, type ImportTarget } from "@/hooks/imports";

import { ImportFooter } from "./ImportFooter";
import { ImportGuide } from "./ImportGuide";
import { ImportReport } from "./ImportReport";
import { UploadProgress } from "./UploadProgress";

type ImportScreenProps = {
  kind: Schema<"ImportKind">;
  target: ImportTarget;
  /** A row above the file that says what the import goes into. */
  targetRow?: ReactNode;
  /** Shown once the file is imported. */
  nextStep?: ReactNode;
};

export function ImportScreen({ kind, target, targetRow, nextStep }: ImportScreenProps) {
  const { t } = useTranslation();
  const fileImport = useFileImport(target);
  const { upload, result, isCommitted } = fileImport;
  return (
    <Screen
      title={t(`imports.kinds.${kind}.title`)}
      footer={<ImportFooter kind={kind} fileImport={fileImport} />}
    >
      <ScrollBody>
        {(targetRow || upload) && (
          <RowGroup>
            {targetRow}
            {upload && <FileRow fileName={upload.file.name} fileImport={fileImport} />}
          </RowGroup>
        )}
        {fileImport.isPreviewing && <UploadProgress fraction={fileImport.uploadedFraction} />}
        <ErrorBanner error={fileImport.previewError} />
        {result && upload?.encoding === "windows-1252" && !isCommitted && (
          <Banner tone="info" icon="information-circle" message={t("imports.windowsNotice")} />
        )}
        {result && (
          <ImportReport kind={kind} result={result} isCommitted={isCommitted}>
            {isCommitted && nextStep}
          </ImportReport>
        )}
        {!result && !fileImport.isPreviewing && <ImportGuide kind={kind} />}
      </ScrollBody>
    </Screen>
  );
}

function FileRow({ fileName, fileImport }: { fileName: string; fileImport: FileImport }) {
  const { t } = useTranslation();
  const { result, isPreviewing, isCommitting, pickFile } = fileImport;
  return (
    <ListRow
      leading={<IconTile icon="document-text-outline" />}
      title={fileName}
      subtitle={result && t("imports.rowCount", { count: result.rowCount })}
      trailing={
        !isPreviewing &&
        !isCommitting && (
          <Button
            isSmall
            variant="text"
            className="-mr-2"
            label={t("imports.change")}
            accessibilityLabel={t("imports.changeFile")}
            onPress={() => void pickFile()}
          />
        )
      }
    />
  );
}

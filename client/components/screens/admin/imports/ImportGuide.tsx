import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useShareDownloadMutation } from "@/hooks/files";

/** What a file should hold, with its template. */
export function ImportGuide({ kind }: { kind: Schema<"ImportKind"> }) {
  const { t } = useTranslation();
  const download = useShareDownloadMutation();
  const columns = t(`imports.kinds.${kind}.columns`, { returnObjects: true });
  return (
    <>
      <SectionHeading title={t("imports.guideTitle")} />
      <AppText variant="secondary">{t(`imports.kinds.${kind}.rule`)}</AppText>
      <Button
        variant="outline"
        icon="download-outline"
        label={t("imports.getTemplate")}
        isBusy={download.isPending}
        onPress={() =>
          download.mutate({
            url: `/admin/import-templates/${kind}`,
            baseName: t(`imports.kinds.${kind}.name`),
            extension: "xlsx",
          })
        }
      />
      <RowGroup>
        {columns.map(({ title, hint }) => (
          <ListRow key={title} title={title} subtitle={hint} />
        ))}
      </RowGroup>
      <AppText variant="secondary">{t("imports.formats")}</AppText>
    </>
  );
}

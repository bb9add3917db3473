import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";

/** In the order of a first set-up: book lists and codes refer to products. */
const IMPORTS = [
  { kind: "families", icon: "people-outline", tone: "pupil2" },
  { kind: "products", icon: "pricetags-outline", tone: "brand" },
  { kind: "book-lists", icon: "library-outline", tone: "info" },
  { kind: "licence-codes", icon: "key-outline", tone: "warning" },
] as const;

export function ImportsMenuScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("imports.title")}>
      <ScrollBody>
        <RowGroup>
          {IMPORTS.map(({ kind, icon, tone }) => (
            <ListRow
              key={kind}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`imports.kinds.${kind}.name`)}
              subtitle={t(`imports.kinds.${kind}.summary`)}
              onPress={() => router.push(`/admin/imports/${kind}`)}
            />
          ))}
        </RowGroup>
        <AppText variant="secondary" className="px-1">
          {t("imports.formats")}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { useSchoolsQuery } from "@/hooks/schools";

export function SchoolsScreen() {
  const { t } = useTranslation();
  const schoolsQuery = useSchoolsQuery();
  return (
    <Screen
      title={t("adminSettings.schools.title")}
      footer={
        <Button
          icon="add"
          label={t("adminSettings.schools.add")}
          onPress={() => router.push("/admin/schools/new")}
        />
      }
    >
      <QueryList
        isJoined
        query={schoolsQuery}
        getKey={(school) => school.id}
        renderItem={(school) => (
          <ListRow
            leading={<IconTile icon="school-outline" tone="brand" />}
            title={school.name}
            subtitle={school.phone ?? school.email ?? t("adminSettings.schools.noContact")}
            trailing={!school.shopEnabled && <Badge label={t("adminSettings.schools.noShop")} />}
            onPress={() => router.push(`/admin/schools/${school.id}`)}
          />
        )}
        empty={
          <IllustratedMessage
            illustration="bell"
            title={t("adminSettings.schools.empty.title")}
            message={t("adminSettings.schools.empty.message")}
          />
        }
      />
    </Screen>
  );
}

import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { useYearGroupsQuery } from "@/hooks/schools";

export function YearGroupsScreen() {
  const { t } = useTranslation();
  const yearGroupsQuery = useYearGroupsQuery();
  return (
    <Screen
      title={t("adminSettings.yearGroups.title")}
      actions={
        !!yearGroupsQuery.data?.length && (
          <IconButton
            icon="swap-vertical"
            accessibilityLabel={t("adminSettings.yearGroups.reorder")}
            onPress={() => router.push("/admin/year-groups/order")}
          />
        )
      }
      footer={
        <Button
          icon="add"
          label={t("adminSettings.yearGroups.add")}
          onPress={() => router.push("/admin/year-groups/edit")}
        />
      }
    >
      <QueryList
        isJoined
        query={yearGroupsQuery}
        header={<AppText variant="secondary">{t("adminSettings.yearGroups.orderHint")}</AppText>}
        getKey={(yearGroup) => yearGroup.name}
        renderItem={({ name }) => (
          <ListRow
            title={name}
            onPress={() => router.push({ pathname: "/admin/year-groups/edit", params: { name } })}
          />
        )}
        empty={
          <IllustratedMessage
            illustration="notebook"
            title={t("adminSettings.yearGroups.empty.title")}
            message={t("adminSettings.yearGroups.empty.message")}
          />
        }
      />
    </Screen>
  );
}

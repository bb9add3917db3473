import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { SelectChip } from "@/components/ui/FilterChips";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { useFinalYearGroupMutation, useRolloverQuery } from "@/hooks/rollover";
import { useYearGroupsQuery } from "@/hooks/schools";

export function RolloverSchoolsScreen() {
  const { t } = useTranslation();
  const rolloverQuery = useRolloverQuery();
  return (
    <Screen title={t("rollover.schools.title")}>
      <QueryList
        isJoined
        query={{ ...rolloverQuery, data: rolloverQuery.data?.schools }}
        getKey={(school) => school.id}
        renderItem={(school) => <SchoolRow school={school} />}
        header={<AppText variant="secondary">{t("rollover.schools.explanation")}</AppText>}
        empty={
          <IllustratedMessage
            illustration="bell"
            title={t("rollover.schools.emptyTitle")}
            message={t("rollover.schools.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

function SchoolRow({ school }: { school: Schema<"RolloverSchool"> }) {
  const { t } = useTranslation();
  const yearGroups = useYearGroupsQuery().data ?? [{ name: school.finalYearGroup }];
  const finalYearGroupMutation = useFinalYearGroupMutation(school.id);
  return (
    <ListRow
      title={school.name}
      subtitle={t("rollover.schools.finisherCount", { count: school.finisherCount })}
      trailing={
        <SelectChip
          isRequired
          label={school.name}
          options={yearGroups.map(({ name }) => ({ value: name, label: name }))}
          value={school.finalYearGroup}
          onChange={(yearGroup) => yearGroup && finalYearGroupMutation.mutate(yearGroup)}
        />
      }
    />
  );
}

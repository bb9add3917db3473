import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SelectInput } from "@/components/ui/SelectInput";
import { useFinalYearGroupMutation, useRolloverQuery } from "@/hooks/rollover";
import { useYearGroupsQuery } from "@/hooks/schools";

export function RolloverSchoolsScreen() {
  const { t } = useTranslation();
  const rolloverQuery = useRolloverQuery();
  return (
    <Screen title={t("rollover.schools.title")}>
      <QueryList
        query={{ ...rolloverQuery, data: rolloverQuery.data?.schools }}
        getKey={(school) => school.id}
        renderItem={(school) => (
          <Card>
            <FinalYearGroupInput school={school} />
          </Card>
        )}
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

function FinalYearGroupInput({ school }: { school: Schema<"RolloverSchool"> }) {
  const { t } = useTranslation();
  const yearGroups = useYearGroupsQuery().data ?? [{ name: school.finalYearGroup }];
  const finalYearGroupMutation = useFinalYearGroupMutation(school.id);
  return (
    <SelectInput
      label={school.name}
      hint={t("rollover.schools.finisherCount", { count: school.finisherCount })}
      options={yearGroups.map(({ name }) => ({ value: name, label: name }))}
      value={school.finalYearGroup}
      onChange={(yearGroup) => finalYearGroupMutation.mutate(yearGroup)}
    />
  );
}

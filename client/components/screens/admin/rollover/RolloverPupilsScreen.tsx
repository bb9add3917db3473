import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Badge } from "@/components/ui/Badge";
import { ChipFilter } from "@/components/ui/ChipFilter";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { SubjectSheet, useSheetSubject } from "@/components/ui/SubjectSheet";
import { useRolloverPupilsQuery } from "@/hooks/rollover";
import { joinDetails } from "@/utils/format";

import { ListControls } from "../common/ListControls";
import { DecisionOptions } from "./DecisionOptions";
import { OUTCOME_TONES } from "./outcomeTones";

const FILTER_OUTCOMES = ["repeat", "leave", "finish"] as const;

export function RolloverPupilsScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [outcome, setOutcome] = useState<Schema<"RolloverOutcome">>();
  const decisionSheet = useSheetSubject<Schema<"RolloverPupil">>();
  const pupilsQuery = useRolloverPupilsQuery({ search, outcome });
  return (
    <Screen title={t("rollover.pupils.title")}>
      <ListControls>
        <SearchInput placeholder={t("rollover.pupils.search")} onSearch={setSearch} />
        <ChipFilter
          accessibilityLabel={t("rollover.pupils.filter")}
          options={FILTER_OUTCOMES}
          getLabel={(option) => t(`rollover.outcomes.${option}_other`)}
          value={outcome}
          onChange={setOutcome}
        />
      </ListControls>
      <QueryList
        isJoined
        query={pupilsQuery}
        getKey={(pupil) => pupil.id}
        renderItem={(pupil) => (
          <ListRow
            title={pupil.fullName}
            subtitle={joinDetails(pupil.schoolName, pupil.yearGroup)}
            trailing={
              <Badge
                label={t(`rollover.outcomes.${pupil.outcome}_one`)}
                tone={OUTCOME_TONES[pupil.outcome]}
              />
            }
            onPress={() => decisionSheet.open(pupil)}
          />
        )}
        empty={
          <IllustratedMessage
            illustration="magnifier"
            title={t("rollover.pupils.emptyTitle")}
            message={t("rollover.pupils.emptyMessage")}
          />
        }
      />
      <SubjectSheet title={decisionSheet.subject?.fullName ?? ""} sheet={decisionSheet}>
        {(pupil) => <DecisionOptions pupil={pupil} onChosen={decisionSheet.close} />}
      </SubjectSheet>
    </Screen>
  );
}

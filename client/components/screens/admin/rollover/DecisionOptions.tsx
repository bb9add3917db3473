import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { RadioRow } from "@/components/ui/RadioRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useRolloverDecisionMutation } from "@/hooks/rollover";
import { playTapHaptic } from "@/utils/feedback";

type DecisionOptionsProps = { pupil: Schema<"RolloverPupil">; onChosen(): void };

export function DecisionOptions({ pupil, onChosen }: DecisionOptionsProps) {
  const { t } = useTranslation();
  const decisionMutation = useRolloverDecisionMutation();
  const options = [
    {
      decision: "none",
      outcome: pupil.defaultNextYearGroup ? "promote" : "finish",
      yearGroup: pupil.defaultNextYearGroup ?? pupil.yearGroup,
    },
    { decision: "repeat", outcome: "repeat", yearGroup: pupil.yearGroup },
    { decision: "leave", outcome: "leave", yearGroup: pupil.yearGroup },
  ] as const;
  return (
    <RowGroup role="radiogroup">
      {options.map(({ decision, outcome, yearGroup }) => (
        <RadioRow
          key={decision}
          title={t(`rollover.outcomes.${outcome}_one`)}
          subtitle={t(`rollover.effects.${outcome}`, { yearGroup })}
          isSelected={decision === pupil.decision}
          onSelect={() => {
            playTapHaptic();
            decisionMutation.mutate({ id: pupil.id, decision });
            onChosen();
          }}
        />
      ))}
    </RowGroup>
  );
}

import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { RadioRow } from "@/components/ui/RadioRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { useRolloverDecisionMutation } from "@/hooks/rollover";
import { playTapHaptic } from "@/utils/feedback";

type DecisionSheetProps = { pupil: Schema<"RolloverPupil">; isOpen: boolean; onClose(): void };

export function DecisionSheet({ pupil, isOpen, onClose }: DecisionSheetProps) {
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
    <Sheet title={pupil.fullName} isOpen={isOpen} onClose={onClose}>
      <RowGroup role="radiogroup">
        {options.map(({ decision, outcome, yearGroup }) => (
          <RadioRow
            key={decision}
            title={t(`rollover.outcomes.${outcome}_one`)}
            subtitle={t(`rollover.effects.${outcome}`, { yearGroup })}
            isSelected={decision === pupil.decision}
            onSelect={() => {
              decisionMutation.mutate({ id: pupil.id, decision }, { onSuccess: playTapHaptic });
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

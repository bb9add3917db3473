import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useRolloverQuery, useRolloverStepMutation } from "@/hooks/rollover";
import { requestConfirmation } from "@/stores/confirmation";
import { showSnackbar } from "@/stores/snackbar";
import { playSuccessHaptic } from "@/utils/feedback";
import { formatSchoolYear } from "@/utils/format";

import { RolloverPreview } from "./RolloverPreview";
import { RolloverSteps } from "./RolloverSteps";

export function RolloverScreen() {
  const { t } = useTranslation();
  const rolloverQuery = useRolloverQuery();
  return (
    <Screen
      title={t("rollover.title")}
      footer={rolloverQuery.data && <RolloverButton rollover={rolloverQuery.data} />}
    >
      <QueryView query={rolloverQuery} skeleton={<RowsSkeleton count={3} />}>
        {(rollover) => (
          <ScrollBody onRefresh={rolloverQuery.refetch}>
            <RolloverSteps rollover={rollover} />
            {rollover.isPrepared && <RolloverPreview rollover={rollover} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function RolloverButton({ rollover }: { rollover: Schema<"Rollover"> }) {
  const { t } = useTranslation();
  const step = rollover.isPrepared ? "start" : "preparation";
  const stepMutation = useRolloverStepMutation();
  const years = formatSchoolYear(rollover.nextYear);

  async function runStep() {
    const isConfirmed = await requestConfirmation({
      title: t(`rollover.${step}.question`, { years }),
      message: t(`rollover.${step}.consequence`, {
        promotedCount: rollover.promotedCount,
        repeaterCount: rollover.repeaterCount,
        departingCount: rollover.leaverCount + rollover.finisherCount,
      }),
      confirmLabel: t(`rollover.${step}.confirm`),
      isDestructive: step === "start",
    });
    if (!isConfirmed) return;
    stepMutation.mutate(
      { step, schoolYear: rollover.nextYear },
      {
        onSuccess: () => {
          playSuccessHaptic();
          showSnackbar({ message: t(`rollover.${step}.success`, { years }) });
        },
      },
    );
  }

  return (
    <Button
      label={t(`rollover.${step}.action`, { years })}
      isBusy={stepMutation.isPending}
      onPress={() => void runStep()}
    />
  );
}

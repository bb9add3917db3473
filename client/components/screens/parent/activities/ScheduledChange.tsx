import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconNote } from "@/components/ui/IconNote";
import { useWithdrawChangeMutation } from "@/hooks/activities";
import { formatSlot } from "@/utils/activities";
import { formatDate } from "@/utils/format";

/** A slot change or cancellation that is not in effect yet, with its withdrawal. */
export function ScheduledChange({
  enrolment,
  scheduledOn,
}: {
  enrolment: Schema<"Enrolment">;
  scheduledOn: string;
}) {
  const { t } = useTranslation();
  const withdrawChange = useWithdrawChangeMutation(enrolment.id);
  const date = formatDate(scheduledOn);
  return (
    <>
      {enrolment.scheduledSlot ? (
        <Banner
          tone="info"
          icon="swap-horizontal"
          message={t("activities.scheduled.move", {
            date,
            slot: formatSlot(enrolment.scheduledSlot),
          })}
        />
      ) : (
        <Banner
          tone="warning"
          icon="exit-outline"
          message={t("activities.scheduled.cancellation", { date })}
        />
      )}
      {!!enrolment.withdrawDisabledReason && (
        <IconNote icon="lock-closed-outline" text={enrolment.withdrawDisabledReason} />
      )}
      <Button
        isSmall
        variant="outline"
        label={t("activities.scheduled.withdraw")}
        isDisabled={!enrolment.canWithdraw}
        isBusy={withdrawChange.isPending}
        onPress={withdrawChange.mutate}
      />
    </>
  );
}

import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { ActivityHeader } from "@/components/cards/ActivityHeader";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { useEnrolMutation } from "@/hooks/activities";
import type { Pupil } from "@/hooks/pupils";
import { formatDateRange, formatMonth, formatSlot, getPermittedChanges } from "@/utils/activities";

import { describeChangeTiming } from "./terms";

type EnrolSheetProps = {
  isOpen: boolean;
  onClose(): void;
  pupil: Pupil;
  activityName: string;
  category: Schema<"ActivityCategory">;
  slot: Schema<"SlotSchedule">;
  terms: Schema<"EnrolmentTerms">;
};

/** Confirms the price, the first billed month and the change conditions, then enrols. */
export function EnrolSheet({
  isOpen,
  onClose,
  pupil,
  activityName,
  category,
  slot,
  terms,
}: EnrolSheetProps) {
  const { t } = useTranslation();
  const enrol = useEnrolMutation(pupil.firstName);

  function closeSheet() {
    enrol.reset();
    onClose();
  }

  function submitEnrolment() {
    const input = { pupilId: pupil.id, slotId: slot.id, expectedMonthlyCents: terms.monthlyCents };
    enrol.mutate(input, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={t("activities.enrol.action", { name: pupil.firstName })}
      isOpen={isOpen}
      onClose={closeSheet}
    >
      <ActivityHeader
        name={activityName}
        category={category}
        subtitle={formatSlot(slot)}
        monthlyCents={terms.monthlyCents}
      />
      <RowGroup>
        <ListRow
          leading={<Icon name="calendar-outline" />}
          title={formatDateRange(terms.firstDay, terms.lastDay)}
          subtitle={pupil.schoolName}
        />
        <ListRow
          leading={<Icon name="wallet-outline" />}
          title={t("activities.terms.billedMonthly")}
          subtitle={t("activities.terms.firstMonth", { month: formatMonth(terms.firstDay) })}
        />
        <ListRow
          leading={<Icon name="swap-horizontal-outline" />}
          title={t(`activities.terms.permitted.${getPermittedChanges(terms)}`)}
          subtitle={describeChangeTiming(terms)}
        />
      </RowGroup>
      <ErrorBanner error={enrol.error} />
      <Button
        label={t("activities.enrol.confirm")}
        isBusy={enrol.isPending}
        onPress={submitEnrolment}
      />
    </Sheet>
  );
}

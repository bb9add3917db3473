import { t } from "i18next";
import { useState } from "react";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { RadioRow } from "@/components/ui/RadioRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { useLeaveWaitingListMutation } from "@/hooks/activities";
import { useRemovePupilMutation } from "@/hooks/adminActivities";
import { requestConfirmation } from "@/stores/confirmation";
import { showSnackbar } from "@/stores/snackbar";
import { formatDate, formatDateTime, joinDetails } from "@/utils/format";

type RosterRowProps = { entry: Schema<"RosterEntry"> };

function describeEntry({ status, scheduledOn, offerExpiresAt, position }: Schema<"RosterEntry">) {
  if (offerExpiresAt)
    return t("adminActivities.roster.offeredUntil", { time: formatDateTime(offerExpiresAt) });
  if (status === "waiting") return t("activities.slot.waiting", { position });
  if (!scheduledOn) return undefined;
  const date = formatDate(scheduledOn);
  return t(
    status === "reserved" ? "adminActivities.roster.joinsOn" : "adminActivities.roster.leavesOn",
    { date },
  );
}

export function RosterRow({ entry }: RosterRowProps) {
  const isWaiting = entry.status === "waiting" || entry.status === "offered";
  return (
    <ListRow
      leading={<Avatar size="small" name={entry.pupilName} tone={isWaiting ? "info" : "brand"} />}
      title={entry.pupilName}
      subtitle={joinDetails(entry.yearGroup, describeEntry(entry))}
      trailing={
        isWaiting ? <WaitingListRemoval entry={entry} /> : <EnrolmentRemoval entry={entry} />
      }
    />
  );
}

function RemoveButton({ entry, onPress }: RosterRowProps & { onPress(): void }) {
  const accessibilityLabel = t("adminActivities.remove.title", { name: entry.pupilName });
  return (
    <IconButton
      isPlain
      icon="person-remove-outline"
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    />
  );
}

function WaitingListRemoval({ entry }: RosterRowProps) {
  const leaveWaitingList = useLeaveWaitingListMutation(entry.id);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t("adminActivities.remove.title", { name: entry.pupilName }),
      message: t("adminActivities.remove.waitingMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) leaveWaitingList.mutate();
  }

  return <RemoveButton entry={entry} onPress={confirmRemoval} />;
}

function EnrolmentRemoval({ entry }: RosterRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [atMonthEnd, setAtMonthEnd] = useState(true);
  const removePupil = useRemovePupilMutation(entry.id, () => {
    setIsOpen(false);
    showSnackbar({
      message: t(atMonthEnd ? "adminActivities.remove.scheduled" : "adminActivities.remove.done"),
    });
  });
  return (
    <>
      <RemoveButton entry={entry} onPress={() => setIsOpen(true)} />
      <Sheet
        title={t("adminActivities.remove.title", { name: entry.pupilName })}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <AppText className="text-foreground-muted">{t("adminActivities.remove.message")}</AppText>
        <RowGroup role="radiogroup">
          <RadioRow
            title={t("adminActivities.remove.atMonthEnd")}
            subtitle={t("adminActivities.remove.atMonthEndHint")}
            isSelected={atMonthEnd}
            onSelect={() => setAtMonthEnd(true)}
          />
          <RadioRow
            title={t("adminActivities.remove.today")}
            subtitle={t("adminActivities.remove.todayHint")}
            isSelected={!atMonthEnd}
            onSelect={() => setAtMonthEnd(false)}
          />
        </RowGroup>
        <ErrorBanner error={removePupil.error} />
        <Button
          variant="danger"
          label={t("common.remove")}
          isBusy={removePupil.isPending}
          onPress={() => removePupil.mutate({ atMonthEnd })}
        />
      </Sheet>
    </>
  );
}

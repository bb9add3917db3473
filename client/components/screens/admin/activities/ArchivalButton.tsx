import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { useActivityArchivalMutation } from "@/hooks/adminActivities";
import { requestConfirmation } from "@/stores/confirmation";
import { showSnackbar } from "@/stores/snackbar";
import { sumValues } from "@/utils/collections";

export function ArchivalButton({ activity }: { activity: Schema<"AdminActivity"> }) {
  const { t } = useTranslation();
  const archival = useActivityArchivalMutation(activity.id);

  function saveArchived(isArchived: boolean) {
    const message = t(
      isArchived ? "adminActivities.archive.done" : "adminActivities.archive.restored",
    );
    archival.mutate(isArchived, { onSuccess: () => showSnackbar({ message }) });
  }

  async function confirmArchival() {
    const count =
      activity.status === "published" ? sumValues(activity.slots, (slot) => slot.enrolledCount) : 0;
    const isConfirmed = await requestConfirmation({
      title: t("adminActivities.archive.title", { activity: activity.name }),
      message:
        count > 0
          ? t("adminActivities.archive.endsEnrolments", { count })
          : t("adminActivities.archive.message"),
      confirmLabel: t("adminActivities.archive.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) saveArchived(true);
  }

  return activity.status === "archived" ? (
    <Button
      variant="tonal"
      icon="arrow-undo-outline"
      label={t("adminActivities.archive.restore")}
      isBusy={archival.isPending}
      onPress={() => saveArchived(false)}
    />
  ) : (
    <Button
      variant="danger"
      icon="archive-outline"
      label={t("adminActivities.archive.action")}
      isBusy={archival.isPending}
      onPress={confirmArchival}
    />
  );
}

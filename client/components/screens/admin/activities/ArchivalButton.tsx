import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { useActivityArchivalMutation } from "@/hooks/adminActivities";
import { showSnackbar } from "@/stores/snackbar";
import { sumValues } from "@/utils/collections";

import { ConfirmedButton } from "../common/ConfirmedButton";

export function ArchivalButton({ activity }: { activity: Schema<"AdminActivity"> }) {
  const { t } = useTranslation();
  const archival = useActivityArchivalMutation(activity.id);

  if (activity.status === "archived") {
    const acknowledgeRestoration = () =>
      showSnackbar({ message: t("adminActivities.archive.restored") });
    return (
      <Button
        variant="tonal"
        icon="arrow-undo-outline"
        label={t("adminActivities.archive.restore")}
        isBusy={archival.isPending}
        onPress={() => archival.mutate(false, { onSuccess: acknowledgeRestoration })}
      />
    );
  }

  const count =
    activity.status === "published" ? sumValues(activity.slots, (slot) => slot.enrolledCount) : 0;
  return (
    <ConfirmedButton
      icon="archive-outline"
      label={t("adminActivities.archive.action")}
      question={{
        title: t("adminActivities.archive.title", { activity: activity.name }),
        message:
          count > 0
            ? t("adminActivities.archive.endsEnrolments", { count })
            : t("adminActivities.archive.message"),
      }}
      successMessage={t("adminActivities.archive.done")}
      onConfirm={() => archival.mutateAsync(true)}
    />
  );
}

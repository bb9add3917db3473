import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { useWithdrawProblemMutation } from "@/hooks/orders";
import { requestConfirmation } from "@/stores/confirmation";
import { showSnackbar } from "@/stores/snackbar";
import { formatDate, joinDetails } from "@/utils/format";

type ProblemNoteProps = { problem: Schema<"OrderProblem">; itemName: string };

/** A reported problem under its line, with the school's decision once there is one. */
export function ProblemNote({ problem, itemName }: ProblemNoteProps) {
  const { t } = useTranslation();
  const withdrawProblem = useWithdrawProblemMutation(problem.id);
  const isOpen = problem.status === "open";

  async function confirmWithdrawal() {
    const isConfirmed = await requestConfirmation({
      title: t("orders.problem.withdrawTitle"),
      message: t("orders.problem.withdrawMessage"),
      confirmLabel: t("orders.problem.withdraw"),
      cancelLabel: t("orders.problem.keep"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    withdrawProblem.mutate(undefined, {
      onSuccess: () => showSnackbar({ message: t("orders.problem.withdrawn") }),
    });
  }

  return (
    <View className="flex-row items-center gap-2.5 rounded-xl bg-canvas px-3 py-2.5">
      <Icon
        name={isOpen ? "time-outline" : "chatbubble-outline"}
        size={20}
        color={isOpen ? "warning" : "brand"}
      />
      <View className="flex-1">
        <AppText variant="label">{t(`orders.problem.status.${problem.status}`)}</AppText>
        {!!problem.reply && <AppText className="text-sm">{problem.reply}</AppText>}
        <AppText variant="secondary">
          {joinDetails(t(`orders.problem.kind.${problem.kind}`), formatDate(problem.createdAt))}
        </AppText>
      </View>
      {isOpen && (
        <Button
          isSmall
          variant="text"
          label={t("orders.problem.withdraw")}
          accessibilityLabel={t("orders.problem.withdrawFor", { name: itemName })}
          isBusy={withdrawProblem.isPending}
          className="px-1"
          onPress={confirmWithdrawal}
        />
      )}
    </View>
  );
}

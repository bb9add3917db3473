import { useTranslation } from "react-i18next";

import { answerConfirmation, useConfirmationStore } from "@/stores/confirmation";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

/** Shows the question of requestConfirmation. */
export function ConfirmationSheet() {
  const { t } = useTranslation();
  const { confirmation, resolve } = useConfirmationStore();
  if (!confirmation) return null;
  return (
    <Sheet
      title={confirmation.title}
      isOpen={resolve !== null}
      onClose={() => answerConfirmation(false)}
    >
      <AppText className="mb-2 text-foreground-muted">{confirmation.message}</AppText>
      <Button
        label={confirmation.confirmLabel}
        variant={confirmation.isDestructive ? "danger" : "primary"}
        onPress={() => answerConfirmation(true)}
      />
      <Button
        label={confirmation.cancelLabel ?? t("common.cancel")}
        variant="outline"
        onPress={() => answerConfirmation(false)}
      />
    </Sheet>
  );
}

import { useTranslation } from "react-i18next";

import { navigateBack } from "@/utils/navigation";

import { ConfirmedButton } from "../common/ConfirmedButton";

type DeleteRecordButtonProps = { name: string; onConfirm(): Promise<unknown> };

/** Deletes the record of a form and closes it. The server refuses a record that is in use. */
export function DeleteRecordButton({ name, onConfirm }: DeleteRecordButtonProps) {
  const { t } = useTranslation();
  return (
    <ConfirmedButton
      className="mt-3"
      icon="trash-outline"
      label={t("common.delete")}
      question={{
        title: t("adminSettings.delete.title", { name }),
        message: t("adminSettings.delete.message"),
      }}
      successMessage={t("adminSettings.delete.done", { name })}
      onConfirm={onConfirm}
      onSuccess={navigateBack}
    />
  );
}

import { useTranslation } from "react-i18next";

import { ConfirmedButton } from "../common/ConfirmedButton";

type AnonymiseButtonProps = {
  fullName: string;
  section: "pupils" | "parents";
  onConfirm(): Promise<unknown>;
};

export function AnonymiseButton({ fullName, section, onConfirm }: AnonymiseButtonProps) {
  const { t } = useTranslation();
  return (
    <ConfirmedButton
      icon="eye-off-outline"
      label={t("adminPeople.anonymise.action")}
      question={{
        title: t("adminPeople.anonymise.title", { name: fullName }),
        message: t(`adminPeople.anonymise.${section}`),
      }}
      successMessage={t("adminPeople.anonymise.done")}
      onConfirm={onConfirm}
    />
  );
}

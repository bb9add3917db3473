import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { SectionHeading } from "@/components/ui/SectionHeading";
import {
  useAccountDeactivationMutation,
  useAnonymiseParentMutation,
  useInviteAccountMutation,
} from "@/hooks/adminAccounts";
import { showSnackbar } from "@/stores/snackbar";

import { ConfirmedButton } from "../common/ConfirmedButton";
import { AnonymiseButton } from "./AnonymiseButton";

export function AccountActions({ account }: { account: Schema<"AdminAccount"> }) {
  const { t } = useTranslation();
  const { id, fullName, email, role, status } = account;
  const invite = useInviteAccountMutation(id);
  const setDeactivated = useAccountDeactivationMutation(id);
  const anonymise = useAnonymiseParentMutation(id);
  const isDeactivated = status === "deactivated";
  const action = isDeactivated ? "reactivate" : "deactivate";

  function sendInvitation() {
    invite.mutate(undefined, {
      onSuccess: () => showSnackbar({ message: t("adminPeople.invitation.sent", { email }) }),
    });
  }

  return (
    <>
      <SectionHeading title={t("common.tabs.account")} />
      {(status === "not_invited" || status === "invited") && (
        <Button
          variant="tonal"
          icon="mail-outline"
          label={t(`adminPeople.invitation.${status === "invited" ? "resend" : "send"}`)}
          isBusy={invite.isPending}
          onPress={sendInvitation}
        />
      )}
      <ConfirmedButton
        variant="outline"
        icon={isDeactivated ? "lock-open-outline" : "lock-closed-outline"}
        label={t(`adminPeople.${action}.action`)}
        question={{
          title: t(`adminPeople.${action}.title`, { name: fullName }),
          message: t(`adminPeople.${action}.message`),
          isDestructive: !isDeactivated,
        }}
        successMessage={t(`adminPeople.${action}.done`)}
        onConfirm={() => setDeactivated.mutateAsync(!isDeactivated)}
      />
      {role === "parent" && (
        <AnonymiseButton section="parents" fullName={fullName} onConfirm={anonymise.mutateAsync} />
      )}
    </>
  );
}

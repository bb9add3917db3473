import { useTranslation } from "react-i18next";

import { useParentLinkMutation } from "@/hooks/adminPupils";
import { requestConfirmation } from "@/stores/confirmation";
import { showSnackbar } from "@/stores/snackbar";

type Person = { id: string; fullName: string };

/** Returns a function that asks, and then removes the link between a pupil and a parent. */
export function useUnlinkConfirmation() {
  const { t } = useTranslation();
  const setLink = useParentLinkMutation();
  return async (pupil: Person, parent: Person) => {
    const isConfirmed = await requestConfirmation({
      title: t("adminPeople.link.unlinkTitle"),
      message: t("adminPeople.link.unlinkMessage", {
        parent: parent.fullName,
        pupil: pupil.fullName,
      }),
      confirmLabel: t("adminPeople.link.unlink"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setLink.mutate(
      { pupilId: pupil.id, parentId: parent.id, isLinked: false },
      { onSuccess: () => showSnackbar({ message: t("adminPeople.link.unlinked") }) },
    );
  };
}

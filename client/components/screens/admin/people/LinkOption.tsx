import { useTranslation } from "react-i18next";

import { useParentLinkMutation } from "@/hooks/adminPupils";
import { requestConfirmation } from "@/stores/confirmation";
import { showSnackbar } from "@/stores/snackbar";
import { navigateBack } from "@/utils/navigation";

import { PickRow } from "../common/PickRow";

type LinkOptionProps = {
  person: { id: string; fullName: string };
  subtitle: string;
  link: { pupilId: string; parentId: string };
  isLinked: boolean;
};

/** A search result with the button that links a pupil and a parent. */
export function LinkOption({ person, subtitle, link, isLinked }: LinkOptionProps) {
  const { t } = useTranslation();
  const setLink = useParentLinkMutation();

  // A wrong link shows a child's data to a stranger at once, which Undo could not take back.
  async function confirmLink() {
    const isConfirmed = await requestConfirmation({
      title: t("adminPeople.link.title", { name: person.fullName }),
      message: `${subtitle}\n\n${t("adminPeople.link.message")}`,
      confirmLabel: t("adminPeople.link.action"),
    });
    if (isConfirmed) setLink.mutate({ ...link, isLinked: true }, { onSuccess: finishLink });
  }

  function finishLink() {
    showSnackbar({ message: t("adminPeople.link.done") });
    navigateBack();
  }

  return (
    <PickRow
      title={person.fullName}
      subtitle={subtitle}
      isPicked={isLinked}
      pickedLabel={t("adminPeople.link.linked")}
      action={{
        label: t("adminPeople.link.action"),
        accessibilityLabel: t("adminPeople.link.linkName", { name: person.fullName }),
        isBusy: setLink.isPending,
        onPress: confirmLink,
      }}
    />
  );
}

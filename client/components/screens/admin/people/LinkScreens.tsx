import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { useParentsQuery } from "@/hooks/adminAccounts";
import { useAdminPupilsQuery, useParentLinkMutation } from "@/hooks/adminPupils";
import { requestConfirmation } from "@/stores/confirmation";
import { showSnackbar } from "@/stores/snackbar";
import { joinDetails } from "@/utils/format";
import { navigateBack } from "@/utils/navigation";

import { ListControls } from "../common/ListControls";
import { NoMatches } from "../common/NoMatches";
import { PickRow } from "../common/PickRow";

/** Finds or creates a parent for the route's pupil. */
export function LinkParentScreen() {
  const { t } = useTranslation();
  const { id: pupilId } = useLocalSearchParams<{ id: string }>();
  const [search, setSearch] = useState("");
  const parentsQuery = useParentsQuery({ search });
  return (
    <Screen
      title={t("adminPeople.link.parent")}
      footer={
        <Button
          variant="tonal"
          icon="add"
          label={t("adminPeople.parents.new")}
          onPress={() => router.replace({ pathname: "/admin/parents/new", params: { pupilId } })}
        />
      }
    >
      <ListControls>
        <SearchInput placeholder={t("adminSettings.searchNameOrEmail")} onSearch={setSearch} />
      </ListControls>
      <QueryList
        isJoined
        query={parentsQuery}
        getKey={(parent) => parent.id}
        renderItem={(parent) => (
          <LinkOption
            person={parent}
            subtitle={parent.email}
            link={{ pupilId, parentId: parent.id }}
            isLinked={parent.pupils.some(({ id }) => id === pupilId)}
          />
        )}
        empty={<NoMatches />}
      />
    </Screen>
  );
}

/** Finds or creates a pupil for the route's parent. */
export function LinkPupilScreen() {
  const { t } = useTranslation();
  const { id: parentId } = useLocalSearchParams<{ id: string }>();
  const [search, setSearch] = useState("");
  const pupilsQuery = useAdminPupilsQuery({ search });
  return (
    <Screen
      title={t("adminPeople.link.pupil")}
      footer={
        <Button
          variant="tonal"
          icon="add"
          label={t("adminPeople.pupils.new")}
          onPress={() => router.replace({ pathname: "/admin/pupils/new", params: { parentId } })}
        />
      }
    >
      <ListControls>
        <SearchInput placeholder={t("adminPeople.pupils.search")} onSearch={setSearch} />
      </ListControls>
      <QueryList
        isJoined
        query={pupilsQuery}
        getKey={(pupil) => pupil.id}
        renderItem={(pupil) => (
          <LinkOption
            person={pupil}
            subtitle={joinDetails(pupil.schoolName, pupil.yearGroup)}
            link={{ pupilId: pupil.id, parentId }}
            isLinked={pupil.parents.some(({ id }) => id === parentId)}
          />
        )}
        empty={<NoMatches />}
      />
    </Screen>
  );
}

type LinkOptionProps = {
  person: { id: string; fullName: string };
  subtitle: string;
  link: { pupilId: string; parentId: string };
  isLinked: boolean;
};

function LinkOption({ person, subtitle, link, isLinked }: LinkOptionProps) {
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

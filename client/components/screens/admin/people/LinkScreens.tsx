import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { useParentsQuery } from "@/hooks/adminAccounts";
import { useAdminPupilsQuery } from "@/hooks/adminPupils";
import { joinDetails } from "@/utils/format";

import { ListControls } from "../common/ListControls";
import { NoMatches } from "../common/NoMatches";
import { LinkOption } from "./LinkOption";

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

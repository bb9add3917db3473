import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { ChipFilter } from "@/components/ui/ChipFilter";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { SearchInput } from "@/components/ui/SearchInput";
import { useParentsQuery } from "@/hooks/adminAccounts";

import { ListControls } from "../common/ListControls";
import { NoMatches } from "../common/NoMatches";
import { AccountRow } from "./AccountRow";

const FILTER_STATUSES = ["not_invited", "invited", "active", "deactivated"] as const;

export function ParentsSection() {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState<Schema<"AccountStatus">>();
  const parentsQuery = useParentsQuery({ search, status });
  return (
    <>
      <ListControls>
        <SearchInput placeholder={t("adminSettings.searchNameOrEmail")} onSearch={setSearch} />
        <ChipFilter
          accessibilityLabel={t("adminPeople.parents.statusFilter")}
          options={FILTER_STATUSES}
          getLabel={(option) => t(`adminPeople.status.${option}`)}
          value={status}
          onChange={setStatus}
        />
      </ListControls>
      <QueryList
        isJoined
        query={parentsQuery}
        getKey={(parent) => parent.id}
        renderItem={(parent) => <AccountRow account={parent} />}
        empty={
          search || status ? (
            <NoMatches />
          ) : (
            <IllustratedMessage
              illustration="case"
              title={t("adminPeople.parents.empty.title")}
              message={t("adminPeople.parents.empty.message")}
              action={{
                label: t("adminPeople.parents.add"),
                onPress: () => router.push("/admin/parents/new"),
              }}
            />
          )
        }
      />
    </>
  );
}

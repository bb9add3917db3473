import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { useStaffUsersQuery } from "@/hooks/adminAccounts";
import { joinDetails } from "@/utils/format";

import { AccountRow } from "../people/AccountRow";
import { ListControls } from "../common/ListControls";
import { NoMatches } from "../common/NoMatches";

export function StaffScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const staffUsersQuery = useStaffUsersQuery(search);
  return (
    <Screen
      title={t("adminPeople.staff.title")}
      footer={
        <Button
          icon="add"
          label={t("adminPeople.staff.add")}
          onPress={() => router.push("/admin/staff/new")}
        />
      }
    >
      <ListControls>
        <SearchInput placeholder={t("adminSettings.searchNameOrEmail")} onSearch={setSearch} />
      </ListControls>
      <QueryList
        isJoined
        query={staffUsersQuery}
        getKey={(account) => account.id}
        renderItem={(account) => (
          <AccountRow
            account={account}
            subtitle={joinDetails(t(`adminPeople.roles.${account.role}`), account.schoolName)}
          />
        )}
        empty={<NoMatches />}
      />
    </Screen>
  );
}

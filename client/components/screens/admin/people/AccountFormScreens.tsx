import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { useAdminAccountQuery } from "@/hooks/adminAccounts";

import { RecordLoader } from "../common/RecordLoader";
import { ParentForm } from "./ParentForm";
import { StaffUserForm } from "./StaffUserForm";

export function NewParentScreen() {
  return <ParentForm pupilId={useLocalSearchParams<{ pupilId?: string }>().pupilId} />;
}

export function NewStaffUserScreen() {
  return <StaffUserForm />;
}

export function EditAccountScreen() {
  const { t } = useTranslation();
  const accountQuery = useAdminAccountQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordLoader title={t("adminPeople.editAccount")} query={accountQuery}>
      {(account) =>
        account.role === "parent" ? (
          <ParentForm parent={account} />
        ) : (
          <StaffUserForm staffUser={account} />
        )
      }
    </RecordLoader>
  );
}

import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AccountStatusBadge } from "@/components/badges/AccountStatusBadge";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAdminAccountQuery } from "@/hooks/adminAccounts";
import { formatDateTime, joinDetails } from "@/utils/format";

import { DetailRow } from "../common/DetailRow";
import { RecordSkeleton } from "../common/RecordSkeleton";
import { AccountActions } from "./AccountActions";
import { ContactRow } from "./ContactRow";
import { PersonCard } from "./PersonCard";
import { PersonRow } from "./PersonRow";
import { useUnlinkConfirmation } from "./useUnlinkConfirmation";

type AccountProps = { account: Schema<"AdminAccount"> };

/** A parent or a staff user, as an administrator sees them. */
export function AdminAccountScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const accountQuery = useAdminAccountQuery(id);
  const role = accountQuery.data?.role;
  const isEditable = !!role && accountQuery.data?.status !== "anonymised";
  return (
    <Screen
      title={t(role ? `adminPeople.roles.${role}` : "common.tabs.account")}
      actions={
        isEditable && (
          <IconButton
            icon="create-outline"
            accessibilityLabel={t("adminPeople.editAccount")}
            onPress={() => router.push(`/admin/people/${id}/edit`)}
          />
        )
      }
      footer={
        isEditable &&
        role === "parent" && (
          <Button
            icon="link-outline"
            label={t("adminPeople.link.pupil")}
            onPress={() => router.push(`/admin/people/${id}/link`)}
          />
        )
      }
    >
      <QueryView query={accountQuery} skeleton={<RecordSkeleton />}>
        {(account) => (
          <ScrollBody onRefresh={accountQuery.refetch}>
            {isEditable ? (
              <>
                <AccountCard account={account} />
                {role === "parent" && <LinkedPupils account={account} />}
                <AccountActions account={account} />
              </>
            ) : (
              <>
                <PersonCard person={account} badge={<AccountStatusBadge status="anonymised" />} />
                <Banner icon="eye-off" message={t("adminPeople.anonymise.notice")} />
              </>
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function AccountCard({ account }: AccountProps) {
  const { t } = useTranslation();
  const { email, phone, schoolName, status, invitedAt } = account;
  return (
    <PersonCard person={account} badge={<AccountStatusBadge status={status} />}>
      <ContactRow channel="email" value={email} />
      {phone && <ContactRow channel="phone" value={phone} />}
      {schoolName && <DetailRow label={t("adminSettings.school")} value={schoolName} />}
      {status === "invited" && invitedAt && (
        <DetailRow label={t("adminPeople.invitation.sentAt")} value={formatDateTime(invitedAt)} />
      )}
    </PersonCard>
  );
}

function LinkedPupils({ account }: AccountProps) {
  const { t } = useTranslation();
  const confirmUnlink = useUnlinkConfirmation();
  return (
    <>
      <SectionHeading title={t("adminPeople.parents.children")} />
      {account.pupils.length === 0 ? (
        <Banner tone="warning" message={t("adminPeople.link.noPupils")} />
      ) : (
        <RowGroup>
          {account.pupils.map((pupil) => (
            <PersonRow
              key={pupil.id}
              person={pupil}
              subtitle={joinDetails(pupil.schoolName, pupil.yearGroup)}
              badge={pupil.hasLeft && <Badge label={t("adminPeople.pupils.left")} />}
              onPress={() => router.push(`/admin/pupils/${pupil.id}`)}
              onUnlink={() => confirmUnlink(pupil, account)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

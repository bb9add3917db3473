import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeading } from "@/components/ui/SectionHeading";
import {
  useAdminPupilQuery,
  useAnonymisePupilMutation,
  usePupilDepartureMutation,
} from "@/hooks/adminPupils";

import { ConfirmedButton } from "../common/ConfirmedButton";
import { DetailRow } from "../common/DetailRow";
import { RecordSkeleton } from "../common/RecordSkeleton";
import { AccountRow } from "./AccountRow";
import { AnonymiseButton } from "./AnonymiseButton";
import { PersonCard } from "./PersonCard";
import { useUnlinkConfirmation } from "./useUnlinkConfirmation";

type PupilProps = { pupil: Schema<"AdminPupil"> };

export function AdminPupilScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const pupilQuery = useAdminPupilQuery(id);
  const isEditable = pupilQuery.data?.isAnonymised === false;
  return (
    <Screen
      title={t("adminPeople.pupils.detailTitle")}
      actions={
        isEditable && (
          <IconButton
            icon="create-outline"
            accessibilityLabel={t("adminPeople.pupils.edit")}
            onPress={() => router.push(`/admin/pupils/${id}/edit`)}
          />
        )
      }
      footer={
        isEditable && (
          <Button
            icon="link-outline"
            label={t("adminPeople.link.parent")}
            onPress={() => router.push(`/admin/pupils/${id}/link`)}
          />
        )
      }
    >
      <QueryView query={pupilQuery} skeleton={<RecordSkeleton />}>
        {(pupil) => (
          <ScrollBody onRefresh={pupilQuery.refetch}>
            <PersonCard
              person={pupil}
              badge={pupil.hasLeft && <Badge label={t("adminPeople.pupils.left")} />}
            >
              <DetailRow label={t("adminSettings.school")} value={pupil.schoolName} />
              <DetailRow label={t("adminSettings.yearGroup")} value={pupil.yearGroup} />
              {pupil.externalId && (
                <DetailRow label={t("adminPeople.pupils.externalId")} value={pupil.externalId} />
              )}
            </PersonCard>
            {isEditable ? (
              <>
                <LinkedParents pupil={pupil} />
                <PupilActions pupil={pupil} />
              </>
            ) : (
              <Banner icon="eye-off" message={t("adminPeople.anonymise.notice")} />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function LinkedParents({ pupil }: PupilProps) {
  const { t } = useTranslation();
  const confirmUnlink = useUnlinkConfirmation();
  return (
    <>
      <SectionHeading title={t("adminPeople.parents.title")} />
      {pupil.parents.length === 0 ? (
        <Banner tone="warning" message={t("adminPeople.link.noParents")} />
      ) : (
        <RowGroup>
          {pupil.parents.map((parent) => (
            <AccountRow
              key={parent.id}
              account={parent}
              onUnlink={() => confirmUnlink(pupil, parent)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function PupilActions({ pupil }: PupilProps) {
  const { t } = useTranslation();
  const setHasLeft = usePupilDepartureMutation(pupil.id);
  const anonymise = useAnonymisePupilMutation(pupil.id);
  const action = pupil.hasLeft ? "readmit" : "markLeft";
  return (
    <>
      <SectionHeading title={t("adminPeople.record")} />
      <ConfirmedButton
        variant="outline"
        icon={pupil.hasLeft ? "enter-outline" : "exit-outline"}
        label={t(`adminPeople.${action}.action`)}
        question={{
          title: t(`adminPeople.${action}.title`, { name: pupil.fullName }),
          message: t(`adminPeople.${action}.message`),
          isDestructive: !pupil.hasLeft,
        }}
        successMessage={t(`adminPeople.${action}.done`)}
        onConfirm={() => setHasLeft.mutateAsync(!pupil.hasLeft)}
      />
      <AnonymiseButton
        section="pupils"
        fullName={pupil.fullName}
        onConfirm={anonymise.mutateAsync}
      />
    </>
  );
}

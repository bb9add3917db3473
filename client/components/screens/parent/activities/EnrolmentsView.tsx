import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryView } from "@/components/ui/QueryView";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useEnrolmentsQuery, useWaitingListQuery } from "@/hooks/activities";
import type { Pupil } from "@/hooks/pupils";

import { EnrolmentCard } from "./EnrolmentCard";
import { Timetable } from "./Timetable";
import { WaitingListCard } from "./WaitingListCard";

export function EnrolmentsView({ pupil }: { pupil: Pupil }) {
  const enrolmentsQuery = useEnrolmentsQuery();
  const waitingListQuery = useWaitingListQuery();
  const refetchBoth = () => Promise.all([enrolmentsQuery.refetch(), waitingListQuery.refetch()]);
  const belongsToPupil = ({ pupilId }: { pupilId: string }) => pupilId === pupil.id;
  const combinedQuery = {
    data: enrolmentsQuery.data &&
      waitingListQuery.data && {
        enrolments: enrolmentsQuery.data.filter(belongsToPupil),
        entries: waitingListQuery.data.filter(belongsToPupil),
      },
    dataUpdatedAt: enrolmentsQuery.dataUpdatedAt,
    error: enrolmentsQuery.error ?? waitingListQuery.error,
    isFetching: enrolmentsQuery.isFetching || waitingListQuery.isFetching,
    refetch: refetchBoth,
  };
  return (
    <QueryView query={combinedQuery}>
      {(data) => (
        <ScrollBody onRefresh={refetchBoth}>
          <PupilEnrolments pupil={pupil} {...data} />
        </ScrollBody>
      )}
    </QueryView>
  );
}

type PupilEnrolmentsProps = {
  pupil: Pupil;
  enrolments: Schema<"Enrolment">[];
  entries: Schema<"WaitingListEntry">[];
};

function PupilEnrolments({ pupil, enrolments, entries }: PupilEnrolmentsProps) {
  const { t } = useTranslation();
  if (enrolments.length + entries.length === 0) {
    return (
      <IllustratedMessage
        illustration="ball"
        title={t("activities.noEnrolments.title")}
        message={t("activities.noEnrolments.message", { name: pupil.firstName })}
        action={{
          label: t("activities.noEnrolments.action"),
          onPress: () => router.setParams({ view: "browse" }),
        }}
      />
    );
  }
  const offers = entries.filter((entry) => entry.offerExpiresAt);
  const waitingEntries = entries.filter((entry) => !entry.offerExpiresAt);
  const renderEntry = (entry: Schema<"WaitingListEntry">) => (
    <WaitingListCard key={entry.id} entry={entry} pupil={pupil} />
  );
  return (
    <>
      {offers.map(renderEntry)}
      {enrolments.length > 0 && <Timetable pupilName={pupil.firstName} enrolments={enrolments} />}
      {enrolments.map((enrolment) => (
        <EnrolmentCard key={enrolment.id} enrolment={enrolment} pupilName={pupil.firstName} />
      ))}
      {waitingEntries.length > 0 && <SectionHeading title={t("activities.waiting.heading")} />}
      {waitingEntries.map(renderEntry)}
    </>
  );
}

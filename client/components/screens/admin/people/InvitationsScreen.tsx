import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { StatTile } from "@/components/ui/StatTile";
import { useInviteSchoolMutation, useSchoolInvitationsQuery } from "@/hooks/adminAccounts";
import { formatCount } from "@/utils/format";

import { ConfirmedButton } from "../common/ConfirmedButton";

export function InvitationsScreen() {
  const { t } = useTranslation();
  const summariesQuery = useSchoolInvitationsQuery();
  return (
    <Screen title={t("adminPeople.invitations.title")}>
      <QueryList
        query={summariesQuery}
        header={<AppText variant="secondary">{t("adminPeople.invitations.intro")}</AppText>}
        getKey={(summary) => summary.schoolId}
        renderItem={(summary) => <SchoolInvitationCard summary={summary} />}
        empty={
          <IllustratedMessage
            illustration="bell"
            title={t("adminSettings.schools.empty.title")}
            message={t("adminSettings.schools.empty.message")}
            action={{
              label: t("adminSettings.schools.add"),
              onPress: () => router.push("/admin/schools/new"),
            }}
          />
        }
      />
    </Screen>
  );
}

function SchoolInvitationCard({ summary }: { summary: Schema<"SchoolInvitationSummary"> }) {
  const { t } = useTranslation();
  const inviteSchool = useInviteSchoolMutation(summary.schoolId);

  function renderAction(action: "invite" | "remind", count: number) {
    if (count === 0) return null;
    const label = t(`adminPeople.invitations.${action}`, { count });
    return (
      <ConfirmedButton
        variant={action === "invite" ? "tonal" : "outline"}
        icon="mail-outline"
        label={label}
        accessibilityLabel={`${summary.schoolName}: ${label}`}
        question={{
          title: summary.schoolName,
          message: t("adminPeople.invitations.message"),
          isDestructive: false,
        }}
        successMessage={t("adminPeople.invitations.queued")}
        onConfirm={() => inviteSchool.mutateAsync({ isReminder: action === "remind" })}
      />
    );
  }

  return (
    <Card>
      <AppText role="heading" variant="section">
        {summary.schoolName}
      </AppText>
      <View className="flex-row gap-2">
        <StatTile
          tone="brand"
          value={formatCount(summary.activeCount)}
          label={t("adminPeople.invitations.active")}
        />
        <StatTile
          value={formatCount(summary.invitedCount)}
          label={t("adminPeople.invitations.invited")}
        />
        <StatTile
          tone={summary.notInvitedCount > 0 ? "warning" : "neutral"}
          value={formatCount(summary.notInvitedCount)}
          label={t("adminPeople.status.not_invited")}
        />
      </View>
      {renderAction("invite", summary.notInvitedCount)}
      {renderAction("remind", summary.remindableCount)}
    </Card>
  );
}

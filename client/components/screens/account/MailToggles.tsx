import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { RowGroup } from "@/components/ui/RowGroup";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useIsOnline } from "@/hooks/connectivity";
import { useMailToggleMutation, useProfileQuery } from "@/hooks/profile";

const CATEGORIES = ["orders", "licences", "activities"] as const;

/** Its states stay inside the section, because the rest of Account needs no connection. */
export function MailToggles() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: profile, error, refetch } = useProfileQuery();
  const toggleMail = useMailToggleMutation();
  const offlineBanner = <Banner icon="cloud-offline-outline" message={t("common.offlineTitle")} />;

  if (profile) {
    return (
      <>
        {!isOnline && offlineBanner}
        <RowGroup>
          {CATEGORIES.map((category) => (
            <SwitchRow
              key={category}
              title={t(`account.mail.${category}.title`)}
              subtitle={t(`account.mail.${category}.subtitle`)}
              value={!profile.mutedMailCategories.includes(category)}
              onChange={(isEnabled) => toggleMail.mutate({ category, isEnabled })}
            />
          ))}
        </RowGroup>
        <AppText variant="caption">{t("account.mail.footnote")}</AppText>
      </>
    );
  }
  if (!isOnline) return offlineBanner;
  if (error) {
    const retry = { label: t("common.retry"), onPress: () => void refetch() };
    return <Banner tone="danger" message={error.message} action={retry} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <RowsSkeleton count={CATEGORIES.length} />
    </View>
  );
}

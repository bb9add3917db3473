import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { InlineQueryView } from "@/components/ui/InlineQueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useIsOnline } from "@/hooks/connectivity";
import { useMailToggleMutation, useProfileQuery } from "@/hooks/profile";

const CATEGORIES = ["orders", "licences", "activities"] as const;

/** Its states stay inside the section, because the rest of Account needs no connection. */
export function MailToggles() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const profileQuery = useProfileQuery();
  const toggleMail = useMailToggleMutation();

  return (
    <InlineQueryView query={profileQuery} skeletonRowCount={CATEGORIES.length}>
      {(profile) => (
        <>
          {!isOnline && <Banner icon="cloud-offline-outline" message={t("common.offlineTitle")} />}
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
      )}
    </InlineQueryView>
  );
}

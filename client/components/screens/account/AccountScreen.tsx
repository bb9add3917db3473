import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { LegalLinks } from "@/components/cards/LegalLinks";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAccount, useSignOutMutation } from "@/hooks/account";
import { requestConfirmation } from "@/stores/confirmation";
import { ROLE_ROUTES } from "@/utils/roleRoutes";

import { LanguageRow } from "./LanguageRow";
import { ParentSections } from "./ParentSections";

/** The account of any role. The administrator opens it from More, so there it is not a tab. */
export function AccountScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSignOutMutation();
  const routes = ROLE_ROUTES[account.role];

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t("account.signOutTitle"),
      message: t("account.signOutMessage"),
      confirmLabel: t("account.signOut"),
      isDestructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <Screen isTab={account.role !== "admin"} title={t("common.tabs.account")}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar name={account.fullName} />}
            title={account.fullName}
            subtitle={account.email}
            onPress={() => router.push(routes.profile)}
          />
        </RowGroup>
        {account.role === "parent" && <ParentSections />}
        <SectionHeading title={t("account.settings")} />
        <RowGroup>
          <LanguageRow />
          <ListRow
            leading={<IconTile icon="lock-closed-outline" />}
            title={t("account.password.title")}
            onPress={() => router.push(routes.changePassword)}
          />
        </RowGroup>
        <Button
          variant="outline"
          icon="log-out-outline"
          label={t("account.signOut")}
          isBusy={signOut.isPending}
          onPress={confirmSignOut}
        />
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}

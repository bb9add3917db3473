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
import { useAccount, useSignOut } from "@/hooks/account";
import { requestConfirmation } from "@/stores/confirmation";

/** The account of any role. The administrator opens it from More, so there it is not a tab. */
export function AccountScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSignOut();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t("account.signOutTitle"),
      message: t("account.signOutMessage"),
      confirmLabel: t("account.signOut"),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Screen isTab={account.role !== "admin"} title={t("common.tabs.account")}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar name={account.fullName} />}
            title={account.fullName}
            subtitle={account.email}
          />
        </RowGroup>
        {account.role === "parent" && (
          <RowGroup>
            <ListRow
              leading={<IconTile icon="key-outline" tone="brand" />}
              title={t("licences.title")}
              onPress={() => router.push("/licences")}
            />
          </RowGroup>
        )}
        <Button
          variant="outline"
          icon="log-out-outline"
          label={t("account.signOut")}
          onPress={confirmSignOut}
        />
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}

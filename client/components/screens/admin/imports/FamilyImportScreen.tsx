import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";

import { ImportScreen } from "./ImportScreen";

export function FamilyImportScreen() {
  const { t } = useTranslation();
  return (
    <ImportScreen
      kind="families"
      target={{ url: "/admin/imports/families" }}
      nextStep={
        <Banner
          tone="info"
          icon="mail"
          message={t("imports.invitationsNotSent")}
          action={{ label: t("imports.invite"), onPress: () => router.push("/admin/invitations") }}
        />
      }
    />
  );
}

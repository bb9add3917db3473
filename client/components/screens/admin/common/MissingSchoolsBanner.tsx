import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useSchoolsQuery } from "@/hooks/schools";

/** Explains, in a form, why there is no school to choose, and offers the next step. */
export function MissingSchoolsBanner() {
  const { t } = useTranslation();
  const schools = useSchoolsQuery().data;
  if (schools?.length !== 0) return null;
  return (
    <Banner
      tone="info"
      message={t("adminSettings.schools.needed")}
      action={{
        label: t("adminSettings.schools.add"),
        onPress: () => router.push("/admin/schools/new"),
      }}
    />
  );
}

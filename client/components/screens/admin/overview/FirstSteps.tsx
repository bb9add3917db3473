import { router, type Href } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SegmentedProgress } from "@/components/ui/SegmentedProgress";

type SetupProgress = Schema<"SetupProgress">;

const STEPS: { name: keyof SetupProgress; href: Href }[] = [
  { name: "hasSchool", href: "/admin/schools" },
  { name: "hasSupplier", href: "/admin/suppliers" },
  { name: "hasProduct", href: "/admin/products/new" },
  { name: "hasBookList", href: "/admin/catalogue?section=bookLists" },
  { name: "hasPupil", href: "/admin/imports/families" },
  { name: "hasInvitedParent", href: "/admin/invitations" },
];

export function isSetupComplete(progress: SetupProgress) {
  return STEPS.every(({ name }) => progress[name]);
}

export function FirstSteps({ progress }: { progress: SetupProgress }) {
  const { t } = useTranslation();
  const counts = {
    completedCount: STEPS.filter(({ name }) => progress[name]).length,
    totalCount: STEPS.length,
  };
  return (
    <RowGroup>
      <View className="gap-2 p-4">
        <AppText role="heading" variant="section">
          {t("overview.setup.title")}
        </AppText>
        <SegmentedProgress {...counts} tone="brand" />
        <AppText variant="secondary">{t("overview.setup.progress", counts)}</AppText>
      </View>
      {STEPS.map(({ name, href }) =>
        progress[name] ? (
          <ListRow
            key={name}
            leading={<Icon name="checkmark-circle" size={24} color="brand" />}
            title={t(`overview.setup.steps.${name}.title`)}
            trailing={<AppText variant="secondary">{t("common.done")}</AppText>}
          />
        ) : (
          <ListRow
            key={name}
            leading={<Icon name="ellipse-outline" size={24} color="foreground-muted" />}
            title={t(`overview.setup.steps.${name}.title`)}
            subtitle={t(`overview.setup.steps.${name}.subtitle`)}
            onPress={() => router.navigate(href)}
          />
        ),
      )}
    </RowGroup>
  );
}

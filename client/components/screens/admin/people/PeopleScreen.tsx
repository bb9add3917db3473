import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";

import { ListControls } from "../common/ListControls";
import { ParentsSection } from "./ParentsSection";
import { PupilsSection } from "./PupilsSection";

const SECTIONS = ["pupils", "parents"] as const;

type Section = (typeof SECTIONS)[number];

export function PeopleScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section) ?? "pupils";
  return (
    <Screen
      isTab
      title={t("common.tabs.pupils")}
      actions={
        <>
          <IconButton
            icon="mail-outline"
            accessibilityLabel={t("adminPeople.invitations.title")}
            onPress={() => router.push("/admin/invitations")}
          />
          <IconButton
            icon="add"
            accessibilityLabel={t(`adminPeople.${section}.new`)}
            onPress={() => router.push(`/admin/${section}/new`)}
          />
        </>
      }
    >
      <ListControls>
        <SegmentedControl<Section>
          options={SECTIONS.map((value) => ({ value, label: t(`adminPeople.${value}.title`) }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      </ListControls>
      {section === "pupils" ? <PupilsSection /> : <ParentsSection />}
    </Screen>
  );
}

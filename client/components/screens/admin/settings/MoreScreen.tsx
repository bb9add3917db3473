import { router, type Href } from "expo-router";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/Avatar";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAccount } from "@/hooks/account";
import type { Messages } from "@/locales/resources";
import type { Tone } from "@/theme/tones";

type MoreMessages = Messages["adminSettings"]["more"];

type MenuSection = {
  name: keyof MoreMessages["sections"];
  tone: Tone;
  rows: { name: keyof MoreMessages["rows"]; icon: IconName; href: Href }[];
};

const MENU: MenuSection[] = [
  {
    name: "group",
    tone: "brand",
    rows: [
      { name: "schools", icon: "school-outline", href: "/admin/schools" },
      { name: "yearGroups", icon: "layers-outline", href: "/admin/year-groups" },
      { name: "suppliers", icon: "cube-outline", href: "/admin/suppliers" },
      { name: "staff", icon: "id-card-outline", href: "/admin/staff" },
    ],
  },
  {
    name: "data",
    tone: "info",
    rows: [
      { name: "imports", icon: "cloud-upload-outline", href: "/admin/imports" },
      { name: "rollover", icon: "calendar-outline", href: "/admin/rollover" },
    ],
  },
];

export function MoreScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Screen isTab title={t("common.tabs.more")}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar name={account.fullName} />}
            title={account.fullName}
            subtitle={t("adminSettings.more.account")}
            onPress={() => router.push("/admin/account")}
          />
        </RowGroup>
        {MENU.map((section) => (
          <Fragment key={section.name}>
            <SectionHeading title={t(`adminSettings.more.sections.${section.name}`)} />
            <RowGroup>
              {section.rows.map(({ name, icon, href }) => (
                <ListRow
                  key={name}
                  leading={<IconTile icon={icon} tone={section.tone} />}
                  title={t(`adminSettings.more.rows.${name}.title`)}
                  subtitle={t(`adminSettings.more.rows.${name}.subtitle`)}
                  onPress={() => router.push(href)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}

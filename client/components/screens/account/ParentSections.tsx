import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAddressesQuery } from "@/hooks/addresses";
import { describeAddress } from "@/utils/address";

import { MailToggles } from "./MailToggles";

export function ParentSections() {
  const { t } = useTranslation();
  const defaultAddress = useAddressesQuery().data?.find((address) => address.isDefault);
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="key-outline" tone="brand" />}
          title={t("licences.title")}
          subtitle={t("account.licencesHint")}
          onPress={() => router.push("/licences")}
        />
        <ListRow
          leading={<IconTile icon="location-outline" tone="brand" />}
          title={t("addresses.title")}
          subtitle={defaultAddress && describeAddress(defaultAddress).title}
          onPress={() => router.push("/addresses")}
        />
      </RowGroup>
      <SectionHeading title={t("account.mail.title")} />
      <MailToggles />
    </>
  );
}

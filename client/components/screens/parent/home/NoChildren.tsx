import { openURL } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { IconTile } from "@/components/ui/IconTile";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SelectInput } from "@/components/ui/SelectInput";
import { useAccount } from "@/hooks/account";
import { useSchoolsQuery } from "@/hooks/schools";
import { copyToClipboard } from "@/utils/feedback";

export function NoChildren() {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { data: schools, error } = useSchoolsQuery();
  const [schoolId, setSchoolId] = useState<string>();
  const school = schools?.find(({ id }) => id === schoolId);
  return (
    <View className="gap-3">
      <IllustratedMessage
        illustration="backpack"
        title={t("home.empty.title")}
        message={t("home.empty.message", { email })}
      />
      {schools ? (
        <SelectInput
          label={t("home.empty.school")}
          options={schools.map(({ id, name }) => ({ value: id, label: name }))}
          value={schoolId}
          onChange={setSchoolId}
        />
      ) : (
        <ErrorBanner error={error} />
      )}
      {school && <SchoolContact school={school} />}
    </View>
  );
}

function SchoolContact({ school: { name, phone, email } }: { school: Schema<"School"> }) {
  const { t } = useTranslation();
  // A device without a phone or mail app rejects the link.
  const openContact = (url: string, value: string) =>
    openURL(url).catch(() => copyToClipboard(value, t("common.copied")));
  if (!phone && !email)
    return (
      <Banner icon="information-circle-outline" message={t("home.empty.noContact", { name })} />
    );
  return (
    <RowGroup>
      {phone && (
        <ListRow
          leading={<IconTile icon="call-outline" tone="brand" />}
          title={t("home.empty.call", { name })}
          subtitle={phone}
          onPress={() => openContact(`tel:${phone.replace(/[^\d+]/g, "")}`, phone)}
        />
      )}
      {email && (
        <ListRow
          leading={<IconTile icon="mail-outline" tone="brand" />}
          title={t("home.empty.email", { name })}
          subtitle={email}
          onPress={() => openContact(`mailto:${email}`, email)}
        />
      )}
    </RowGroup>
  );
}

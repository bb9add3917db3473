import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { formatDateTime, joinDetails } from "@/utils/format";

type HistoryEntry = { label: string; detail?: string; actorName?: string; createdAt: string };

/** Who did what, newest first. `entries` come oldest first. */
export function HistorySection({ entries }: { entries: HistoryEntry[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t("adminOrders.history.title")} />
      <RowGroup>
        {entries
          .map(({ label, detail, actorName, createdAt }, index) => (
            <View key={index} accessible className="px-3.5 py-3">
              <AppText variant="strong">{label}</AppText>
              {!!detail && <AppText className="text-sm">{detail}</AppText>}
              <AppText variant="secondary">
                {joinDetails(
                  actorName ?? t("adminOrders.history.automatic"),
                  formatDateTime(createdAt),
                )}
              </AppText>
            </View>
          ))
          .reverse()}
      </RowGroup>
    </>
  );
}

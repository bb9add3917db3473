import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { InlineQueryView } from "@/components/ui/InlineQueryView";
import { StatTile } from "@/components/ui/StatTile";
import { useLicencePoolQuery } from "@/hooks/adminProducts";
import { formatCount } from "@/utils/format";

export function LicencePoolCard({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const poolQuery = useLicencePoolQuery(productId);
  return (
    <Card>
      <AppText role="heading" variant="strong">
        {t("adminCatalogue.pool.title")}
      </AppText>
      <InlineQueryView query={poolQuery}>
        {({ freeCount, assignedCount, pendingCount }) => (
          <View className="flex-row gap-2">
            <StatTile
              tone={freeCount > 0 ? "brand" : "warning"}
              value={formatCount(freeCount)}
              label={t("adminCatalogue.pool.free")}
            />
            <StatTile
              value={formatCount(assignedCount)}
              label={t("adminCatalogue.pool.assigned")}
            />
            <StatTile
              tone={pendingCount > 0 ? "danger" : "neutral"}
              value={formatCount(pendingCount)}
              label={t("adminCatalogue.pool.pending")}
            />
          </View>
        )}
      </InlineQueryView>
      <Button
        variant="tonal"
        icon="cloud-upload-outline"
        label={t("adminCatalogue.pool.import")}
        onPress={() => router.push(`/admin/imports/licence-codes?productId=${productId}`)}
      />
    </Card>
  );
}

import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { ROW_CLASSES } from "@/components/ui/ListRow";
import { formatCount } from "@/utils/format";

import { ProductThumbnail } from "./ProductThumbnail";

type LicencePoolRowProps = { pool: Schema<"LicencePoolSummary">; onPress(): void };

export function LicencePoolRow({ pool, onPress }: LicencePoolRowProps) {
  const { t } = useTranslation();
  const { name, freeCount, assignedCount, pendingCount } = pool;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:opacity-60`}
    >
      <ProductThumbnail product={pool} />
      <View className="flex-1">
        <AppText variant="strong">{name}</AppText>
        <AppText variant="secondary">
          {t("adminCatalogue.pool.counts", {
            free: formatCount(freeCount),
            assigned: formatCount(assignedCount),
          })}
        </AppText>
        {(pendingCount > 0 || freeCount === 0) && (
          <View className="mt-1 items-start">
            {pendingCount > 0 ? (
              <Badge
                tone="danger"
                label={t("adminCatalogue.pool.pendingCount", { count: pendingCount })}
              />
            ) : (
              <Badge tone="warning" label={t("adminCatalogue.pool.noCodes")} />
            )}
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="foreground-muted" />
    </Pressable>
  );
}

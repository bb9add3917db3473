import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { formatCount } from "@/utils/format";

import { ProductThumbnail } from "./ProductThumbnail";

type LicencePoolRowProps = { pool: Schema<"LicencePoolSummary">; onPress(): void };

export function LicencePoolRow({ pool, onPress }: LicencePoolRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<ProductThumbnail product={pool} />}
      title={pool.name}
      subtitle={t("adminCatalogue.pool.counts", {
        free: formatCount(pool.freeCount),
        assigned: formatCount(pool.assignedCount),
      })}
      trailing={
        pool.pendingCount > 0 ? (
          <Badge
            tone="danger"
            label={t("adminCatalogue.pool.pendingCount", { count: pool.pendingCount })}
          />
        ) : (
          pool.freeCount === 0 && <Badge tone="warning" label={t("adminCatalogue.pool.noCodes")} />
        )
      }
      onPress={onPress}
    />
  );
}

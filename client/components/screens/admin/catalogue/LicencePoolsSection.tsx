import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Badge } from "@/components/ui/Badge";
import { FilterChipRow, ToggleChip } from "@/components/ui/FilterChips";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { SearchInput } from "@/components/ui/SearchInput";
import { useLicencePoolsQuery } from "@/hooks/adminProducts";
import { formatCount } from "@/utils/format";

import { ListControls } from "../shared/ListControls";
import { NoMatches } from "../shared/NoMatches";
import { ProductThumbnail } from "./ProductThumbnail";

export function LicencePoolsSection() {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [isEmpty, setIsEmpty] = useState(false);
  const poolsQuery = useLicencePoolsQuery({ search, isEmpty });
  return (
    <>
      <ListControls>
        <SearchInput placeholder={t("adminCatalogue.searchBooks")} onSearch={setSearch} />
        <FilterChipRow>
          <ToggleChip
            label={t("adminCatalogue.pool.emptyFilter")}
            isChecked={isEmpty}
            onChange={setIsEmpty}
          />
        </FilterChipRow>
      </ListControls>
      <QueryList
        isJoined
        query={poolsQuery}
        getKey={(pool) => pool.productId}
        renderItem={(pool) => <PoolRow pool={pool} />}
        empty={
          search || isEmpty ? (
            <NoMatches />
          ) : (
            <IllustratedMessage
              illustration="key"
              title={t("adminCatalogue.pool.empty.title")}
              message={t("adminCatalogue.pool.empty.message")}
              action={{
                label: t("adminCatalogue.product.add"),
                onPress: () => router.push("/admin/products/new"),
              }}
            />
          )
        }
      />
    </>
  );
}

function PoolRow({ pool }: { pool: Schema<"LicencePoolSummary"> }) {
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
      onPress={() => router.push(`/admin/products/${pool.productId}`)}
    />
  );
}

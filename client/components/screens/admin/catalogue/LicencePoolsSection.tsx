import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FilterChipRow, ToggleChip } from "@/components/ui/FilterChips";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { SearchInput } from "@/components/ui/SearchInput";
import { useLicencePoolsQuery } from "@/hooks/adminProducts";

import { ListControls } from "../common/ListControls";
import { NoMatches } from "../common/NoMatches";
import { LicencePoolRow } from "./LicencePoolRow";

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
        renderItem={(pool) => (
          <LicencePoolRow
            pool={pool}
            onPress={() => router.push(`/admin/products/${pool.productId}`)}
          />
        )}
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

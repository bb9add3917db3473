import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { FilterChipRow, SelectChip, ToggleChip } from "@/components/ui/FilterChips";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { SearchInput } from "@/components/ui/SearchInput";
import { useAdminProductsQuery, type AdminProductFilter } from "@/hooks/adminProducts";
import { useSchoolOptions } from "@/hooks/schools";
import { formatPrice, joinDetails } from "@/utils/format";

import { AREAS } from "../products/productSchema";
import { ListControls } from "../common/ListControls";
import { NoMatches } from "../common/NoMatches";
import { ProductThumbnail } from "./ProductThumbnail";

export function ProductsSection() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<AdminProductFilter>({});
  const productsQuery = useAdminProductsQuery(filter);
  const schoolOptions = useSchoolOptions();
  const updateFilter = (change: AdminProductFilter) =>
    setFilter((current) => ({ ...current, ...change }));
  return (
    <>
      <ListControls>
        <SearchInput
          placeholder={t("adminCatalogue.search")}
          onSearch={(search) => updateFilter({ search })}
        />
        <FilterChipRow>
          <SelectChip
            label={t("adminCatalogue.product.area")}
            options={AREAS.map((value) => ({ value, label: t(`adminCatalogue.areas.${value}`) }))}
            value={filter.area}
            onChange={(area) => updateFilter({ area })}
          />
          <SelectChip
            label={t("adminSettings.school")}
            options={schoolOptions}
            value={filter.schoolId}
            onChange={(schoolId) => updateFilter({ schoolId })}
          />
          <ToggleChip
            label={t("adminCatalogue.archivedFilter")}
            isChecked={!!filter.archived}
            onChange={(archived) => updateFilter({ archived })}
          />
        </FilterChipRow>
      </ListControls>
      <QueryList
        isJoined
        query={productsQuery}
        getKey={(product) => product.id}
        renderItem={(product) => <ProductRow product={product} />}
        empty={
          Object.values(filter).some(Boolean) ? (
            <NoMatches />
          ) : (
            <IllustratedMessage
              illustration="supplyPack"
              title={t("adminCatalogue.empty.title")}
              message={t("adminCatalogue.empty.message")}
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

function ProductRow({ product }: { product: Schema<"AdminProduct"> }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<ProductThumbnail product={product} />}
      title={product.name}
      subtitle={joinDetails(
        product.minQty
          ? t("adminCatalogue.product.packMinimum", { count: product.minQty })
          : t(`adminCatalogue.areas.${product.area}`),
        product.hasLicence && t("adminCatalogue.product.licence"),
        product.variants.length > 0 &&
          t("adminCatalogue.product.sizeCount", { count: product.variants.length }),
      )}
      trailing={<AppText variant="price">{formatPrice(product.priceCents)}</AppText>}
      onPress={() => router.push(`/admin/products/${product.id}`)}
    />
  );
}

import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { Card } from "@/components/ui/Card";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Sheet } from "@/components/ui/Sheet";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { useProductsQuery } from "@/hooks/products";
import { useBookStatusLookup, type Pupil } from "@/hooks/pupils";
import { useIsLargeText } from "@/theme/fontScale";

import { buildGridRows, COLUMN_COUNT, type GridRow } from "./gridRows";
import { ProductCard } from "./ProductCard";
import { QuickAddForm } from "./QuickAddForm";

type Product = Schema<"ShopProductSummary">;

const EMPTY_ILLUSTRATIONS = { book: "notebook", supply: "pencils", uniform: "polo" } as const;

type ProductGridProps = { pupil: Pupil; area: Schema<"Area">; search: string };

/** One area's products for a pupil or, with a search, the matches from every area. */
export function ProductGrid({ pupil, area, search }: ProductGridProps) {
  const { t } = useTranslation();
  const productsQuery = useProductsQuery({
    pupilId: pupil.id,
    ...(search ? { search } : { area }),
  });
  const getBookStatus = useBookStatusLookup(pupil.id);
  // The product outlives isSheetOpen, so that the sheet has content while it closes.
  const [sheetProduct, setSheetProduct] = useState<Product>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = useCallback((product: Product) => {
    setSheetProduct(product);
    setIsSheetOpen(true);
  }, []);
  const closeSheet = () => setIsSheetOpen(false);
  const layout = {
    hasSections: area === "supply" && !search,
    columnCount: useIsLargeText() ? 1 : COLUMN_COUNT,
  };
  const rows = productsQuery.data && buildGridRows(productsQuery.data, layout);

  function renderRow({ section, products, columnCount }: GridRow) {
    return (
      <View className="gap-3">
        {section && <SectionHeading title={t(`shop.${section}`)} />}
        <View className="flex-row gap-3">
          {products.map((product) => (
            <View key={product.id} className="flex-1">
              <ProductCard
                product={product}
                pupil={pupil}
                bookStatus={getBookStatus(product.id)}
                isWide={columnCount < layout.columnCount}
                onChooseVariant={openSheet}
              />
            </View>
          ))}
          {products.length < columnCount && <View className="flex-1" />}
        </View>
      </View>
    );
  }

  return (
    <>
      <QueryList
        query={{ ...productsQuery, data: rows }}
        getKey={(row) => row.key}
        renderItem={renderRow}
        skeleton={<ProductGridSkeleton />}
        empty={
          search ? (
            <IllustratedMessage
              illustration="magnifier"
              title={t("shop.noMatch.title")}
              message={t("shop.noMatch.message", { school: pupil.schoolName, search })}
            />
          ) : (
            <IllustratedMessage
              illustration={EMPTY_ILLUSTRATIONS[area]}
              title={t("shop.empty.title")}
              message={t("shop.empty.message", { name: pupil.firstName })}
            />
          )
        }
      />
      <Sheet title={sheetProduct?.name ?? ""} isOpen={isSheetOpen} onClose={closeSheet}>
        {sheetProduct && (
          <QuickAddForm
            key={sheetProduct.id}
            product={sheetProduct}
            pupil={pupil}
            onAdded={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}

export function ProductGridSkeleton() {
  return Array.from({ length: 3 }, (_, rowIndex) => (
    <View key={rowIndex} className="flex-row gap-3">
      {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
        <Card key={columnIndex} className="flex-1 p-1.5 pb-4">
          <SkeletonBlock className="h-36" />
          <SkeletonBlock className="mx-2 h-4 w-3/4" />
          <SkeletonBlock className="mx-2 h-4 w-1/3" />
        </Card>
      ))}
    </View>
  ));
}

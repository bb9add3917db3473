import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip, ChipRow } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { Sheet } from "@/components/ui/Sheet";
import { useStockProductsQuery, type StockItem } from "@/hooks/stock";
import { formatItemName } from "@/utils/stockItems";

import { EnabledShopGuard } from "../EnabledShopGuard";
import { ItemScanner } from "../scanner/ItemScanner";
import { useSheetSubject } from "../useSheetSubject";
import { NoStockMatch } from "./NoStockMatch";
import { StockCard } from "./StockCard";
import { StockMoveForm } from "./StockMoveForm";

const LEVEL_FILTERS = ["all", "low", "empty"] as const;

export function StockScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [levelFilter, setLevelFilter] = useState<(typeof LEVEL_FILTERS)[number]>("all");
  const [isScanning, setIsScanning] = useState(false);
  const moveSheet = useSheetSubject<StockItem>();
  const productsQuery = useStockProductsQuery(search);
  const products = productsQuery.data?.filter(
    (sizes) => levelFilter === "all" || sizes.some((item) => item.level === levelFilter),
  );

  return (
    <EnabledShopGuard title={t("common.tabs.stock")}>
      <Screen
        isTab
        title={t("common.tabs.stock")}
        actions={
          <>
            <IconButton
              icon={isScanning ? "close" : "barcode-outline"}
              accessibilityLabel={t(isScanning ? "stock.stopScanning" : "stock.startScanning")}
              onPress={() => setIsScanning(!isScanning)}
            />
            <IconButton
              icon="time-outline"
              accessibilityLabel={t("stock.history.title")}
              onPress={() => router.push("/staff/stock-moves")}
            />
          </>
        }
      >
        <View className="gap-3 px-4 pb-3">
          {isScanning && <ItemScanner isPaused={moveSheet.isOpen} onItem={moveSheet.open} />}
          <SearchInput placeholder={t("stock.search")} onSearch={setSearch} />
          <ChipRow accessibilityLabel={t("stock.filter.label")}>
            {LEVEL_FILTERS.map((filter) => (
              <Chip
                key={filter}
                label={t(`stock.filter.${filter}`)}
                isSelected={filter === levelFilter}
                onSelect={() => setLevelFilter(filter)}
              />
            ))}
          </ChipRow>
        </View>
        <QueryList
          query={{ ...productsQuery, data: products }}
          getKey={([{ productId }]) => productId}
          renderItem={(sizes) => (
            <StockCard
              sizes={sizes}
              onSelectSize={moveSheet.open}
              onOpenHistory={() =>
                router.push({
                  pathname: "/staff/stock-moves",
                  params: { productId: sizes[0].productId },
                })
              }
            />
          )}
          empty={
            search || levelFilter !== "all" ? (
              <NoStockMatch />
            ) : (
              <IllustratedMessage
                illustration="polo"
                title={t("stock.empty.title")}
                message={t("stock.empty.message")}
              />
            )
          }
        />
        <Sheet title={t("stock.move.title")} isOpen={moveSheet.isOpen} onClose={moveSheet.close}>
          {moveSheet.subject && (
            // A scan can reopen the sheet before it has unmounted the previous item's form.
            <StockMoveForm
              key={formatItemName(moveSheet.subject)}
              item={moveSheet.subject}
              onSaved={moveSheet.close}
            />
          )}
        </Sheet>
      </Screen>
    </EnabledShopGuard>
  );
}

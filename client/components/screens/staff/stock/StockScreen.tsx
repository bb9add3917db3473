import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChipFilter } from "@/components/ui/ChipFilter";
import { IconButton } from "@/components/ui/IconButton";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { SubjectSheet, useSheetSubject } from "@/components/ui/SubjectSheet";
import { useStockProductsQuery, type StockItem } from "@/hooks/stock";

import { EnabledShopGuard } from "../EnabledShopGuard";
import { ItemScanner } from "../scanner/ItemScanner";
import { NoStockMatch } from "./NoStockMatch";
import { StockCard } from "./StockCard";
import { StockMoveForm } from "./StockMoveForm";

const FILTER_LEVELS = ["low", "empty"] as const;

export function StockScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [level, setLevel] = useState<(typeof FILTER_LEVELS)[number]>();
  const [isScanning, setIsScanning] = useState(false);
  const moveSheet = useSheetSubject<StockItem>();
  const productsQuery = useStockProductsQuery(search, level);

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
          <ChipFilter
            accessibilityLabel={t("stock.filter.label")}
            options={FILTER_LEVELS}
            getLabel={(option) => t(`stock.filter.${option}`)}
            value={level}
            onChange={setLevel}
          />
        </View>
        <QueryList
          query={productsQuery}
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
            search || level ? (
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
        <SubjectSheet title={t("stock.move.title")} sheet={moveSheet}>
          {(item) => <StockMoveForm item={item} onSaved={moveSheet.close} />}
        </SubjectSheet>
      </Screen>
    </EnabledShopGuard>
  );
}

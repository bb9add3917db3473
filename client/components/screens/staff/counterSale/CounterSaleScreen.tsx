import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { Sheet } from "@/components/ui/Sheet";
import { useStockProductsQuery, type StockItem } from "@/hooks/stock";
import { playTapHaptic } from "@/utils/feedback";
import { formatPrice } from "@/utils/format";

import { EnabledShopGuard } from "../EnabledShopGuard";
import { ItemScanner } from "../scanner/ItemScanner";
import { NoStockMatch } from "../stock/NoStockMatch";
import { StockCard } from "../stock/StockCard";
import { PaymentMethodButtons } from "./PaymentMethodButtons";
import { SaleFooter } from "./SaleFooter";
import { SaleLines } from "./SaleLines";
import { useRecordSale } from "./useRecordSale";
import { useSaleDraft } from "./useSaleDraft";

export function CounterSaleScreen() {
  const { t } = useTranslation();
  const { unitCount, totalCents, pendingSale, addUnit } = useSaleDraft();
  const recorder = useRecordSale();
  const [isChoosingPayment, setIsChoosingPayment] = useState(false);
  const [search, setSearch] = useState("");
  const [searchInputKey, setSearchInputKey] = useState(0);
  const isSearching = search !== "" && !pendingSale;

  function addSearchResult(item: StockItem) {
    Keyboard.dismiss();
    playTapHaptic();
    addUnit(item);
    setSearch("");
    setSearchInputKey(searchInputKey + 1);
  }

  return (
    <EnabledShopGuard title={t("counterSale.title")}>
      <Screen
        isTab
        title={t("counterSale.title")}
        actions={
          <IconButton
            icon="receipt-outline"
            accessibilityLabel={t("counterSale.sales.title")}
            onPress={() => router.push("/staff/sales")}
          />
        }
        footer={
          unitCount > 0 &&
          !isSearching && (
            <SaleFooter recorder={recorder} onChoosePayment={() => setIsChoosingPayment(true)} />
          )
        }
      >
        {/* With large text this part scrolls, which leaves the lines some room. */}
        <ScrollView
          className="max-h-[70%] shrink-0 grow-0"
          contentContainerClassName="gap-3 px-4 pb-3"
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          {/* The results take the viewfinder's room, or the keyboard would cover them. */}
          {!isSearching && (
            <ItemScanner isPaused={isChoosingPayment || !!pendingSale} onItem={addUnit} />
          )}
          {!pendingSale && (
            <SearchInput
              key={searchInputKey}
              placeholder={t("stock.search")}
              onSearch={setSearch}
            />
          )}
        </ScrollView>
        {isSearching ? <SearchResults search={search} onSelect={addSearchResult} /> : <SaleLines />}
        <Sheet
          title={t("counterSale.paymentTitle")}
          isOpen={isChoosingPayment}
          onClose={() => setIsChoosingPayment(false)}
        >
          <View className="items-center pb-2">
            <AppText variant="title">{formatPrice(totalCents)}</AppText>
            <AppText variant="secondary">{t("common.itemCount", { count: unitCount })}</AppText>
          </View>
          <PaymentMethodButtons
            onSelect={(method) => {
              // The buttons stay on screen while the sheet closes.
              if (!isChoosingPayment) return;
              setIsChoosingPayment(false);
              void recorder.recordSale(method);
            }}
          />
        </Sheet>
      </Screen>
    </EnabledShopGuard>
  );
}

function SearchResults({ search, onSelect }: { search: string; onSelect(item: StockItem): void }) {
  return (
    <QueryList
      query={useStockProductsQuery(search)}
      getKey={([{ productId }]) => productId}
      renderItem={(sizes) => <StockCard sizes={sizes} onSelectSize={onSelect} />}
      empty={<NoStockMatch />}
    />
  );
}

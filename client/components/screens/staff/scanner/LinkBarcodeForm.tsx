import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { SearchInput } from "@/components/ui/SearchInput";
import { useLinkShopBarcodeMutation, useStockProductsQuery, type StockItem } from "@/hooks/stock";
import { showSnackbar } from "@/stores/snackbar";
import { formatPrice } from "@/utils/format";
import { formatItemName } from "@/utils/stockItems";

import { ItemSummary } from "../ItemSummary";
import { NoStockMatch } from "../stock/NoStockMatch";
import { StockCard } from "../stock/StockCard";

/** A sheet's content is not virtualised; search reaches the other products. */
const MAX_PRODUCT_COUNT = 12;

type LinkBarcodeFormProps = { barcode: string; onLinked(item: StockItem): void };

/** Asks for confirmation, because only an administrator can undo a link. */
export function LinkBarcodeForm({ barcode, onLinked }: LinkBarcodeFormProps) {
  const { t } = useTranslation();
  const [item, setItem] = useState<StockItem>();
  const linkMutation = useLinkShopBarcodeMutation();

  function linkItem(chosenItem: StockItem) {
    linkMutation.mutate(
      { barcode, productId: chosenItem.productId, variant: chosenItem.variant },
      {
        onSuccess: () => {
          showSnackbar({
            message: t("stock.barcode.linked", { name: formatItemName(chosenItem) }),
          });
          onLinked(chosenItem);
        },
      },
    );
  }

  return (
    <>
      <AppText variant="secondary">
        {t(item ? "stock.barcode.confirmMessage" : "stock.barcode.chooseMessage", { barcode })}
      </AppText>
      {item ? (
        <>
          <ItemSummary item={item} subtitle={formatPrice(item.priceCents)} />
          <ErrorBanner error={linkMutation.error} />
          <Button
            label={t("stock.barcode.confirm")}
            isBusy={linkMutation.isPending}
            onPress={() => linkItem(item)}
          />
          <Button
            variant="outline"
            label={t("stock.barcode.chooseAnother")}
            onPress={() => {
              linkMutation.reset();
              setItem(undefined);
            }}
          />
        </>
      ) : (
        <SizeSearch
          onSelect={(chosenItem) => {
            Keyboard.dismiss();
            setItem(chosenItem);
          }}
        />
      )}
    </>
  );
}

function SizeSearch({ onSelect }: { onSelect(item: StockItem): void }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const productsQuery = useStockProductsQuery(search);
  return (
    <>
      <SearchInput placeholder={t("stock.barcode.search")} onSearch={setSearch} />
      <QueryView query={productsQuery}>
        {(products) =>
          products.length === 0 ? (
            <NoStockMatch />
          ) : (
            products
              .slice(0, MAX_PRODUCT_COUNT)
              .map((sizes) => (
                <StockCard key={sizes[0].productId} sizes={sizes} onSelectSize={onSelect} />
              ))
          )
        }
      </QueryView>
    </>
  );
}

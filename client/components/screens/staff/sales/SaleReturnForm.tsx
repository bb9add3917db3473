import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Checkbox } from "@/components/ui/Checkbox";
import { QuantityStepper } from "@/components/ui/QuantityStepper";
import { QueryView } from "@/components/ui/QueryView";
import { RadioRow } from "@/components/ui/RadioRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useCounterReturnMutation } from "@/hooks/counterSales";
import { useProductStockQuery, type StockItem } from "@/hooks/stock";
import { showSnackbar } from "@/stores/snackbar";
import { playSuccessHaptic } from "@/utils/feedback";
import { formatPrice } from "@/utils/format";
import { formatItemName } from "@/utils/stockItems";

import { MAX_LINE_QTY } from "../counterSale/useSaleDraft";
import { ItemSummary } from "../ItemSummary";
import { PAYMENT_METHOD_TILES } from "../paymentMethodTiles";

type SaleReturnFormProps = {
  sale: Schema<"CounterSale">;
  line: Schema<"CounterSaleLine">;
  onSaved(): void;
};

export function SaleReturnForm({ sale, line, onSaved }: SaleReturnFormProps) {
  const { t } = useTranslation();
  const returnMutation = useCounterReturnMutation(sale.id);
  const stockQuery = useProductStockQuery(line.productId);
  const [kind, setKind] = useState<"refund" | "swap">("refund");
  const [qty, setQty] = useState(1);
  const [isDamaged, setIsDamaged] = useState(false);
  const [chosenVariant, setChosenVariant] = useState<string>();

  // Only a damaged unit is swapped for its own size.
  const swapOptions = (stockQuery.data ?? []).filter(
    (item) => isDamaged || item.variant !== line.variant,
  );
  const isSwap = kind === "swap";
  const newVariant = isSwap
    ? swapOptions.find((item) => item.variant === chosenVariant)?.variant
    : undefined;
  const total = formatPrice(qty * line.unitCents);

  function submit() {
    returnMutation.mutate(
      { lineId: line.id, qty, isDamaged, newVariant },
      {
        onSuccess: () => {
          playSuccessHaptic();
          showSnackbar({ message: t(`counterSale.return.${kind}.saved`, { total }) });
          onSaved();
        },
      },
    );
  }

  return (
    <>
      <ItemSummary
        item={line}
        subtitle={formatPrice(line.unitCents)}
        trailing={
          <QuantityStepper
            itemName={formatItemName(line)}
            value={qty}
            max={Math.min(line.qty - line.returnedQty, MAX_LINE_QTY)}
            onChange={setQty}
          />
        }
      />
      <SegmentedControl<typeof kind>
        value={kind}
        onChange={setKind}
        options={[
          { value: "refund", label: t("counterSale.return.refund.label") },
          { value: "swap", label: t("counterSale.return.swap.label") },
        ]}
      />
      <Checkbox
        label={t("counterSale.return.isDamaged")}
        isChecked={isDamaged}
        onChange={setIsDamaged}
      />
      {isSwap ? (
        <QueryView query={stockQuery}>
          {() => (
            <SwapSizes
              items={swapOptions}
              qty={qty}
              value={newVariant}
              onChange={setChosenVariant}
            />
          )}
        </QueryView>
      ) : (
        <Banner
          {...PAYMENT_METHOD_TILES[sale.paymentMethod]}
          message={t(`counterSale.return.refund.${sale.paymentMethod}`, { total })}
        />
      )}
      <ErrorBanner error={returnMutation.error} />
      <Button
        label={t(`counterSale.return.${kind}.submit`, { total })}
        isDisabled={isSwap && newVariant === undefined}
        isBusy={returnMutation.isPending}
        onPress={submit}
      />
    </>
  );
}

type SwapSizesProps = {
  items: StockItem[];
  qty: number;
  value: string | undefined;
  onChange(variant: string): void;
};

function SwapSizes({ items, qty, value, onChange }: SwapSizesProps) {
  const { t } = useTranslation();
  if (items.length === 0) return <Banner message={t("counterSale.return.swap.noSizes")} />;
  return (
    <>
      <AppText variant="label">{t("counterSale.return.swap.chooseSize")}</AppText>
      <RowGroup role="radiogroup" aria-label={t("counterSale.return.swap.chooseSize")}>
        {items.map(({ variant, onHand }) => (
          <RadioRow
            key={variant}
            title={variant ? t("common.size", { variant }) : t("stock.oneSize")}
            subtitle={t("stock.onHand", { count: onHand })}
            isSelected={variant === value}
            isDisabled={onHand < qty}
            onSelect={() => onChange(variant)}
          />
        ))}
      </RowGroup>
    </>
  );
}

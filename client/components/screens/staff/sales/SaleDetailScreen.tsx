import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { SubjectSheet, useSheetSubject } from "@/components/ui/SubjectSheet";
import { useCounterSaleQuery } from "@/hooks/counterSales";
import { formatDateTime, formatPrice, joinDetails } from "@/utils/format";
import { formatItemName } from "@/utils/stockItems";

import { ItemSummary } from "../ItemSummary";
import { PAYMENT_METHOD_TILES } from "../paymentMethodTiles";
import { SaleReturnForm } from "./SaleReturnForm";

type SaleLine = Schema<"CounterSaleLine">;

export function SaleDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const saleQuery = useCounterSaleQuery(id);
  const returnSheet = useSheetSubject<SaleLine>();
  return (
    <Screen title={t("counterSale.detail.title", { number: saleQuery.data?.number ?? "" })}>
      <QueryView query={saleQuery} skeleton={<RowsSkeleton count={4} />}>
        {(sale) => (
          <ScrollBody onRefresh={saleQuery.refetch}>
            <RowGroup>
              <ListRow
                leading={<IconTile {...PAYMENT_METHOD_TILES[sale.paymentMethod]} />}
                title={t(`counterSale.method.${sale.paymentMethod}`)}
                subtitle={`${formatDateTime(sale.createdAt)}\n${sale.staffName}`}
                trailing={<AppText variant="headline">{formatPrice(sale.totalCents)}</AppText>}
              />
            </RowGroup>
            <RowGroup>
              {sale.lines.map((line) => (
                <SaleLineRow key={line.id} line={line} onReturn={() => returnSheet.open(line)} />
              ))}
            </RowGroup>
            {sale.returns.length > 0 && (
              <>
                <SectionHeading title={t("counterSale.detail.returns")} />
                <RowGroup>
                  {sale.returns.map((saleReturn) => (
                    <SaleReturnRow key={saleReturn.id} saleReturn={saleReturn} />
                  ))}
                </RowGroup>
              </>
            )}
            <SubjectSheet title={t("counterSale.return.title")} sheet={returnSheet}>
              {(line) => <SaleReturnForm sale={sale} line={line} onSaved={returnSheet.close} />}
            </SubjectSheet>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function SaleLineRow({ line, onReturn }: { line: SaleLine; onReturn(): void }) {
  const { t } = useTranslation();
  const { qty, unitCents, returnedQty, isReplacement } = line;
  return (
    <View className="gap-3 px-3.5 py-3">
      <ItemSummary
        item={line}
        subtitle={joinDetails(
          isReplacement
            ? t("counterSale.detail.replacement", { count: qty })
            : `${qty} × ${formatPrice(unitCents)}`,
          returnedQty > 0 && t("counterSale.detail.returned", { count: returnedQty }),
        )}
        trailing={
          !isReplacement && <AppText variant="price">{formatPrice(qty * unitCents)}</AppText>
        }
      />
      {returnedQty < qty && (
        <Button
          isSmall
          variant="outline"
          icon="swap-horizontal"
          label={t("counterSale.return.title")}
          accessibilityLabel={`${t("counterSale.return.title")}: ${formatItemName(line)}`}
          onPress={onReturn}
        />
      )}
    </View>
  );
}

function SaleReturnRow({ saleReturn }: { saleReturn: Schema<"CounterReturn"> }) {
  const { t } = useTranslation();
  const { qty, variant, newVariant, refundCents, isDamaged, createdAt } = saleReturn;
  const isSwap = newVariant !== undefined;

  function describeOutcome() {
    if (!isSwap) return t("counterSale.detail.refunded");
    if (newVariant === variant) return t("counterSale.detail.replaced");
    return t("counterSale.detail.swapped", { variant: newVariant });
  }

  return (
    <ListRow
      leading={<IconTile icon={isSwap ? "swap-horizontal" : "arrow-undo-outline"} />}
      title={`${qty} × ${formatItemName(saleReturn)}`}
      subtitle={joinDetails(
        describeOutcome(),
        isDamaged && t("counterSale.detail.damaged"),
        formatDateTime(createdAt),
      )}
      trailing={!isSwap && <AppText variant="price">−{formatPrice(refundCents)}</AppText>}
    />
  );
}

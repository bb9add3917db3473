import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QuantityStepper } from "@/components/ui/QuantityStepper";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { showSnackbar } from "@/stores/snackbar";
import { formatPrice, joinDetails } from "@/utils/format";
import { formatItemName } from "@/utils/stockItems";

import { ItemSummary } from "../ItemSummary";
import { MAX_LINE_QTY, useSaleDraft } from "./useSaleDraft";

export function SaleLines() {
  const { t } = useTranslation();
  const { lines, pendingSale, setQty, replaceLines } = useSaleDraft();

  function clearLines() {
    replaceLines([]);
    showSnackbar({
      message: t("counterSale.cleared"),
      action: { label: t("common.undo"), onPress: () => replaceLines(lines) },
    });
  }

  if (lines.length === 0) {
    return (
      <ScrollBody>
        <IllustratedMessage
          illustration="polo"
          title={t("counterSale.empty.title")}
          message={t("counterSale.empty.message")}
        />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      <RowGroup>
        {lines.map((line) => (
          <View key={`${line.productId} ${line.variant}`} className="gap-3 px-3.5 py-3">
            <ItemSummary
              item={line}
              subtitle={joinDetails(
                formatPrice(line.priceCents),
                t("stock.onHand", { count: line.onHand }),
              )}
              trailing={
                pendingSale ? (
                  <AppText variant="price">× {line.qty}</AppText>
                ) : (
                  <QuantityStepper
                    itemName={formatItemName(line)}
                    value={line.qty}
                    min={0}
                    max={MAX_LINE_QTY}
                    onChange={(qty) => setQty(line, qty)}
                  />
                )
              }
            />
            {line.qty > line.onHand && (
              <Banner tone="danger" message={t("stock.onlyLeft", { count: line.onHand })} />
            )}
          </View>
        ))}
      </RowGroup>
      {!pendingSale && (
        <Button isSmall variant="text" label={t("counterSale.clear")} onPress={clearLines} />
      )}
    </ScrollBody>
  );
}

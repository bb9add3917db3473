import { View } from "react-native";

import type { Schema } from "@/api/types";
import { Card } from "@/components/ui/Card";
import { RowContent } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { QuantityStepper } from "@/components/ui/QuantityStepper";
import { joinDetails } from "@/utils/format";
import { describeOrderLine } from "@/utils/orders";

type LineQuantityCardProps = {
  line: Schema<"OrderLine">;
  note?: string;
  qty: number;
  /** With 1, there is nothing to choose and no stepper. */
  maxQty: number;
  onChange(qty: number): void;
};

/** The line that a form is about, and how many of its units. */
export function LineQuantityCard({ line, note, qty, maxQty, onChange }: LineQuantityCardProps) {
  return (
    <Card className="p-3">
      <View className="flex-row items-center gap-3">
        <RowContent
          leading={<ProductImage product={line} height={56} />}
          title={line.name}
          subtitle={joinDetails(describeOrderLine(line), note)}
          trailing={
            Math.max(qty, maxQty) > 1 && (
              <QuantityStepper itemName={line.name} value={qty} max={maxQty} onChange={onChange} />
            )
          }
        />
      </View>
    </Card>
  );
}

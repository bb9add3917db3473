import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ROW_CLASSES, RowContent } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { formatPrice, joinDetails } from "@/utils/format";
import { describeOrderLine } from "@/utils/orders";

import { LicenceRow } from "./LicenceRow";

type AdminLineRowProps = {
  line: Schema<"OrderLine">;
  licences: Schema<"AdminLicence">[];
  /** Makes the row a checkbox. */
  selection?: { isChecked: boolean; onToggle(): void };
};

export function AdminLineRow({ line, licences, selection }: AdminLineRowProps) {
  const { t } = useTranslation();
  const content = (
    <RowContent
      leading={<ProductImage product={line} height={48} />}
      title={line.qty > 1 ? `${line.qty} × ${line.name}` : line.name}
      subtitle={joinDetails(
        describeOrderLine(line),
        line.refundedQty > 0 && t("adminOrders.lines.refunded", { count: line.refundedQty }),
      )}
      trailing={<AppText variant="price">{formatPrice(line.qty * line.unitCents)}</AppText>}
    />
  );
  return (
    <View>
      {selection ? (
        <Pressable
          role="checkbox"
          aria-checked={selection.isChecked}
          onPress={() => selection.onToggle()}
          className={`${ROW_CLASSES} active:opacity-60`}
        >
          <Icon
            name={selection.isChecked ? "checkbox" : "square-outline"}
            size={22}
            color={selection.isChecked ? "brand" : "foreground-muted"}
          />
          {content}
        </Pressable>
      ) : (
        <View className={ROW_CLASSES}>{content}</View>
      )}
      {licences.map((licence) => (
        <LicenceRow key={licence.id} licence={licence} productId={line.productId} />
      ))}
    </View>
  );
}

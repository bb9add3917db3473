import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { RowContent } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { formatItemName } from "@/utils/stockItems";

type Product = ComponentProps<typeof ProductImage>["product"];

type ItemSummaryProps = {
  /** A uniform, unless it has another `area`. */
  item: Partial<Product> & { name: string; variant: string };
  subtitle: string;
  trailing?: ReactNode;
};

export function ItemSummary({ item, subtitle, trailing }: ItemSummaryProps) {
  // Non-breaking spaces keep the size from wrapping onto a line of its own.
  const title = formatItemName(item).replaceAll(" · ", "\u00a0·\u00a0");
  return (
    <View className="flex-row items-center gap-3">
      <RowContent
        leading={<ProductImage height={48} product={{ area: "uniform", ...item }} />}
        title={title}
        subtitle={subtitle}
        trailing={trailing}
      />
    </View>
  );
}

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { LicenceCode } from "@/components/cards/LicenceCode";
import { AppText } from "@/components/ui/AppText";
import { RowContent } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { formatPrice, joinDetails } from "@/utils/format";

export function OrderLineRow({
  line,
  licences,
}: {
  line: Schema<"OrderLine">;
  licences: Schema<"Licence">[];
}) {
  const { t } = useTranslation();
  const { variant, qty, unitCents } = line;
  return (
    <View className="gap-3 px-3.5 py-3">
      <View className="flex-row items-center gap-3">
        <RowContent
          leading={<ProductImage product={line} />}
          title={line.name}
          subtitle={joinDetails(
            variant && t("common.size", { variant }),
            `${qty} × ${formatPrice(unitCents)}`,
          )}
          trailing={<AppText variant="price">{formatPrice(qty * unitCents)}</AppText>}
        />
      </View>
      {licences.map((licence) => (
        <LicenceCode key={licence.id} licence={licence} />
      ))}
    </View>
  );
}

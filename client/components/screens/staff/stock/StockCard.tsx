import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import type { StockItem, StockProduct } from "@/hooks/stock";
import { TONES } from "@/theme/tones";
import { sumValues } from "@/utils/collections";
import { formatPrice, joinDetails } from "@/utils/format";
import { formatItemName } from "@/utils/stockItems";

import { ItemSummary } from "../ItemSummary";

const LEVEL_TONES = { normal: TONES.neutral, low: TONES.warning, empty: TONES.danger };

type StockCardProps = {
  sizes: StockProduct;
  onSelectSize(item: StockItem): void;
  onOpenHistory?(): void;
};

export function StockCard({ sizes, onSelectSize, onOpenHistory }: StockCardProps) {
  const { t } = useTranslation();
  const [firstSize] = sizes;
  const summary = (
    <ItemSummary
      item={{ ...firstSize, variant: "" }}
      subtitle={joinDetails(
        formatPrice(firstSize.priceCents),
        t("stock.onHand", { count: sumValues(sizes, (item) => item.onHand) }),
      )}
      trailing={onOpenHistory && <Icon name="chevron-forward" size={18} color="foreground-muted" />}
    />
  );
  return (
    <Card className="p-3.5">
      {onOpenHistory ? (
        <Pressable
          role="button"
          aria-label={t("stock.history.ofItem", { name: firstSize.name })}
          onPress={onOpenHistory}
          className="active:opacity-60"
        >
          {summary}
        </Pressable>
      ) : (
        summary
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {sizes.map((item) => (
          <SizeTile key={item.variant} item={item} onPress={() => onSelectSize(item)} />
        ))}
      </View>
    </Card>
  );
}

function SizeTile({ item, onPress }: { item: StockItem; onPress(): void }) {
  const { t } = useTranslation();
  const { variant, onHand, level } = item;
  const tone = LEVEL_TONES[level];
  return (
    <Pressable
      role="button"
      aria-label={t(`stock.sizeLabel.${level}`, { name: formatItemName(item), onHand })}
      onPress={onPress}
      className={`max-w-28 grow basis-11 items-center rounded-xl py-1.5 active:opacity-60 ${tone.background}`}
    >
      <AppText variant="caption" className={`text-center text-[11px] ${tone.text}`}>
        {variant ? t("common.size", { variant }) : t("stock.oneSize")}
      </AppText>
      <View className="flex-row items-center gap-0.5">
        {level === "low" && <Icon name="arrow-down" size={12} color={tone.color} />}
        <AppText variant="price" className={`text-lg ${level === "normal" ? "" : tone.text}`}>
          {onHand}
        </AppText>
      </View>
    </Pressable>
  );
}

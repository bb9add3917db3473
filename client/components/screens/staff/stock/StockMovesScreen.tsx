import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { ChipFilter } from "@/components/ui/ChipFilter";
import { IconTile } from "@/components/ui/IconTile";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { useStockMovesQuery } from "@/hooks/stock";
import { formatDateTime, getFirstName, joinDetails } from "@/utils/format";
import { formatDelta, formatItemName } from "@/utils/stockItems";

const FILTER_REASONS = ["sale", "delivery", "adjust", "return"] as const;

const REASON_TILES = {
  sale: { icon: "receipt-outline", tone: "neutral" },
  delivery: { icon: "cube-outline", tone: "brand" },
  adjust: { icon: "create-outline", tone: "warning" },
  return: { icon: "arrow-undo-outline", tone: "info" },
} as const;

export function StockMovesScreen() {
  const { t } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  const [reason, setReason] = useState<Schema<"StockMoveReason">>();
  const movesQuery = useStockMovesQuery({ productId, reason });
  return (
    <Screen title={t("stock.history.title")}>
      <View className="px-4 pb-3">
        <ChipFilter
          accessibilityLabel={t("stock.reason.label")}
          options={FILTER_REASONS}
          getLabel={(option) => t(`stock.reason.${option}`)}
          value={reason}
          onChange={setReason}
        />
      </View>
      <QueryList
        isJoined
        query={movesQuery}
        getKey={(move) => move.id}
        renderItem={(move) => <StockMoveRow move={move} />}
        empty={
          <IllustratedMessage
            illustration="notebook"
            title={t("stock.history.emptyTitle")}
            message={t("stock.history.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

function StockMoveRow({ move }: { move: Schema<"StockMove"> }) {
  const { t } = useTranslation();
  const cause = joinDetails(t(`stock.reason.${move.reason}`), move.note);
  const author = joinDetails(formatDateTime(move.at), getFirstName(move.staffName));
  return (
    <ListRow
      leading={<IconTile {...REASON_TILES[move.reason]} />}
      title={formatItemName(move)}
      subtitle={`${cause}\n${author}`}
      trailing={
        <View className="items-end">
          <AppText variant="price" className={move.delta > 0 ? "text-brand" : ""}>
            {formatDelta(move.delta)}
          </AppText>
          <AppText variant="caption">
            {t("stock.history.remaining", { count: move.onHandAfter })}
          </AppText>
        </View>
      }
    />
  );
}

import { router, type Href } from "expo-router";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ROW_CLASSES } from "@/components/ui/ListRow";
import type { Tone } from "@/theme/tones";
import { formatDateTime } from "@/utils/format";

const ALERT_TILES: Record<Schema<"AlertKind">, { icon: IconName; tone: Tone }> = {
  licences_pending: { icon: "key-outline", tone: "warning" },
  notice_failed: { icon: "mail-unread-outline", tone: "danger" },
  shipment_overdue: { icon: "cube-outline", tone: "warning" },
  payment_unresolved: { icon: "card-outline", tone: "danger" },
  refund_unresolved: { icon: "card-outline", tone: "danger" },
  problem_reported: { icon: "chatbubble-ellipses-outline", tone: "info" },
  return_awaiting_admin: { icon: "arrow-undo-outline", tone: "info" },
  return_overdue: { icon: "arrow-undo-outline", tone: "warning" },
};

function getResolutionHref({ orderId, paymentId, subjectId }: Schema<"Alert">): Href {
  if (paymentId) return `/admin/payments/${paymentId}`;
  if (orderId) return `/admin/orders/${orderId}`;
  return { pathname: "/admin/imports/licence-codes", params: { productId: subjectId } };
}

export function AlertRow({
  alert,
  isDetailed = false,
}: {
  alert: Schema<"Alert">;
  isDetailed?: boolean;
}) {
  return (
    <Pressable
      role="button"
      onPress={() => router.push(getResolutionHref(alert))}
      className={twMerge(ROW_CLASSES, "active:opacity-60", isDetailed && "items-start")}
    >
      <IconTile {...ALERT_TILES[alert.kind]} />
      <View className="flex-1">
        <AppText variant="strong">{alert.title}</AppText>
        <AppText variant="secondary" numberOfLines={isDetailed ? undefined : 1}>
          {alert.body}
        </AppText>
        {isDetailed && (
          <AppText variant="caption" className="mt-1">
            {formatDateTime(alert.createdAt)}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

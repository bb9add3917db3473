import { router, type Href } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { useMarkReadMutation } from "@/hooks/notifications";
import { formatDateTime } from "@/utils/format";

const CATEGORY_ICONS = {
  orders: "cube-outline",
  licences: "key-outline",
  activities: "basketball-outline",
} as const;

const TAB_PATH_PATTERN = /^\/(shop|activities|orders|account)?(\?|$)/;

export function NotificationRow({ notification }: { notification: Schema<"Notification"> }) {
  const { t } = useTranslation();
  const markRead = useMarkReadMutation({ isSilent: true });
  const { id, category, title, body, appPath, isRead, createdAt } = notification;
  const timestamp = formatDateTime(createdAt);

  function openSubject() {
    if (!isRead) markRead.mutate({ id });
    // Pushing a tab's route would stack a second tab navigator above the inbox.
    if (TAB_PATH_PATTERN.test(appPath)) router.dismissTo(appPath as Href);
    else router.push(appPath as Href);
  }

  return (
    <Pressable
      role="button"
      aria-label={[!isRead && t("notifications.unread"), title, body, timestamp]
        .filter(Boolean)
        .join(". ")}
      onPress={openSubject}
      className="flex-row gap-3 p-3.5 active:opacity-60"
    >
      <IconTile
        icon={
          appPath.startsWith("/returns/") ? "swap-horizontal-outline" : CATEGORY_ICONS[category]
        }
        tone={isRead ? "neutral" : "brand"}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <AppText variant={isRead ? "body" : "strong"} className="flex-1">
            {title}
          </AppText>
          {!isRead && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-brand" />}
        </View>
        <AppText variant="secondary">{body}</AppText>
        <AppText variant="caption" className="mt-1">
          {timestamp}
        </AppText>
      </View>
    </Pressable>
  );
}

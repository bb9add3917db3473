import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { useUnreadCount } from "@/hooks/notifications";

export function InboxButton() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      badgeCount={unreadCount}
      accessibilityLabel={t("notifications.buttonLabel", { count: unreadCount })}
      onPress={() => router.push("/notifications")}
    />
  );
}

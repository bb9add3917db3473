import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { useInboxQuery, useMarkReadMutation, useUnreadCount } from "@/hooks/notifications";

import { NotificationRow } from "./NotificationRow";

export function NotificationsScreen() {
  const { t } = useTranslation();
  const inboxQuery = useInboxQuery();
  const unreadCount = useUnreadCount();
  const markRead = useMarkReadMutation();
  const newest = inboxQuery.data?.[0];
  return (
    <Screen title={t("notifications.title")}>
      <QueryList
        isJoined
        query={inboxQuery}
        getKey={(notification) => notification.id}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        header={
          newest &&
          unreadCount > 0 && (
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <AppText variant="secondary">
                {t("notifications.unreadCount", { count: unreadCount })}
              </AppText>
              <Button
                isSmall
                variant="tonal"
                icon="checkmark-done"
                label={t("notifications.markAllRead")}
                isBusy={markRead.isPending}
                onPress={() => markRead.mutate({ id: newest.id, includeOlder: true })}
              />
            </View>
          )
        }
        empty={
          <IllustratedMessage
            illustration="bell"
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

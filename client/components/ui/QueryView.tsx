import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useIsQueryOffline } from "@/hooks/connectivity";
import { formatDateTime, formatTime } from "@/utils/format";

import { Banner } from "./Banner";
import { IllustratedMessage } from "./IllustratedMessage";
import { CardsSkeleton } from "./Skeleton";

export type QueryState<Data> = Pick<
  UseQueryResult<Data>,
  "data" | "dataUpdatedAt" | "error" | "isFetching"
> & {
  refetch(): Promise<unknown>;
};

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  /** The loading state, in the shape of the content. */
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
};

/** Renders a query's loading, error and offline states, and `children` once it has data. */
export function QueryView<Data>({
  query,
  skeleton = <CardsSkeleton />,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOffline = useIsQueryOffline(query);
  const retry = { label: t("common.retry"), onPress: () => void query.refetch() };

  // A record that is gone, or no longer the user's, must not stay on screen from the cache.
  if (query.error?.status === 404) {
    return (
      <ScrollView>
        <IllustratedMessage
          illustration="magnifier"
          title={t("common.notFoundTitle")}
          message={t("common.notFoundMessage")}
        />
      </ScrollView>
    );
  }

  if (query.data !== undefined) {
    return (
      <>
        {(isOffline || query.error) && (
          <View className="px-4 pb-3">
            {isOffline ? (
              <OfflineBanner savedAt={query.dataUpdatedAt} />
            ) : (
              <Banner tone="warning" message={t("common.refreshFailed")} action={retry} />
            )}
          </View>
        )}
        {children(query.data)}
      </>
    );
  }
  if (isOffline || query.error) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <IllustratedMessage
          illustration="cloud"
          title={t(isOffline ? "common.offlineTitle" : "common.errorTitle")}
          message={query.error && !isOffline ? query.error.message : t("common.offlineMessage")}
          action={{ ...retry, isBusy: query.isFetching }}
        />
      </ScrollView>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      className="flex-1 gap-3 overflow-hidden px-4"
    >
      {skeleton}
    </View>
  );
}

function OfflineBanner({ savedAt }: { savedAt: number }) {
  const { t } = useTranslation();
  const isSavedToday = new Date(savedAt).toDateString() === new Date().toDateString();
  const message = isSavedToday
    ? t("common.offlineSavedToday", { time: formatTime(savedAt) })
    : t("common.offlineSavedEarlier", { dateTime: formatDateTime(savedAt) });
  return <Banner icon="cloud-offline-outline" message={message} />;
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsQueryOffline } from "@/hooks/connectivity";

import { Banner } from "./Banner";
import type { QueryState } from "./QueryView";
import { RowsSkeleton } from "./Skeleton";

type InlineQueryViewProps<Data> = {
  query: QueryState<Data>;
  skeletonRowCount?: number;
  children(data: Data): ReactNode;
};

/** QueryView for one section of a screen whose other sections work without it. */
export function InlineQueryView<Data>({
  query,
  skeletonRowCount = 1,
  children,
}: InlineQueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOffline = useIsQueryOffline(query);
  const retry = { label: t("common.retry"), onPress: () => void query.refetch() };

  if (query.data !== undefined) return children(query.data);
  if (isOffline)
    return (
      <Banner icon="cloud-offline-outline" message={t("common.offlineTitle")} action={retry} />
    );
  if (query.error) return <Banner tone="danger" message={query.error.message} action={retry} />;
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <RowsSkeleton count={skeletonRowCount} />
    </View>
  );
}

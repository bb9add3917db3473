import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import type { QueryState } from "@/components/ui/QueryView";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { useIsOnline } from "@/hooks/connectivity";

type SectionQueryViewProps<Data> = { query: QueryState<Data>; children(data: Data): ReactNode };

/** QueryView for one section of a screen, whose loading, error and offline states take a single row. */
export function SectionQueryView<Data>({ query, children }: SectionQueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline)
    return <Banner icon="cloud-offline-outline" message={t("common.offlineMessage")} />;
  if (query.error) {
    const retry = { label: t("common.retry"), onPress: query.refetch };
    return <Banner tone="warning" message={query.error.message} action={retry} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <SkeletonBlock className="h-[72px]" />
    </View>
  );
}

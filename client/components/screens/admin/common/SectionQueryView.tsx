import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import type { QueryState } from "@/components/ui/QueryView";
import { SkeletonBlock } from "@/components/ui/Skeleton";

type SectionQueryViewProps<Data> = { query: QueryState<Data>; children(data: Data): ReactNode };

/** QueryView for one section of a screen, whose loading and error states take a single row. */
export function SectionQueryView<Data>({ query, children }: SectionQueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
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

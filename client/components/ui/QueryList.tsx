import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useColorResolver } from "@/theme/palette";

import { QueryView, type QueryState } from "./QueryView";
import { CardsSkeleton, RowsSkeleton } from "./Skeleton";
import { useRefreshControl } from "./useRefreshControl";

type ListQueryState<Item> = QueryState<Item[]> & {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): unknown;
};

type QueryListProps<Item> = {
  query: ListQueryState<Item>;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Usually an IllustratedMessage. */
  empty: ReactElement;
  /** Scrolls with the items. */
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Joins the items into one card, as RowGroup does; otherwise they are separate cards. */
  isJoined?: boolean;
};

/** A virtualised list with every query state, pull to refresh, and paging if the query has pages. */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  header,
  skeleton,
  isJoined = false,
}: QueryListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <QueryView
      query={query}
      skeleton={skeleton ?? (isJoined ? <RowsSkeleton /> : <CardsSkeleton />)}
    >
      {(items) => (
        <FlatList
          data={items}
          keyExtractor={getKey}

          renderItem={({ item, index }) =>
            isJoined ? (
              <View className={getJoinedRowClasses(index, items.length)}>{renderItem(item)}</View>
            ) : (
              renderItem(item)
            )
          }
          ListHeaderComponent={
            header ? <View className={isJoined ? "gap-3 pb-3" : "gap-3"}>{header}</View> : null
          }
          ListEmptyComponent={empty}
          ListFooterComponent={<ListFooter isLoading={!!query.isFetchingNextPage} />}
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage?.()}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            paddingHorizontal: 16,
            paddingBottom: isJoined ? 24 : 12,
            gap: isJoined ? 0 : 12,
          }}
        />
      )}
    </QueryView>
  );
}

/** The keyboard covers the list without resizing it, so the last items need room to scroll above it. */
function ListFooter({ isLoading }: { isLoading: boolean }) {
  const { t } = useTranslation();
  const resolveColor = useColorResolver();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <View style={{ paddingBottom: keyboardHeight }}>
      {isLoading && (
        <ActivityIndicator
          aria-label={t("common.loading")}
          className="py-4"
          color={resolveColor("brand")}
        />
      )}
    </View>
  );
}

function getJoinedRowClasses(index: number, rowCount: number) {
  const top = index === 0 ? "rounded-t-2xl border-t" : "";
  const bottom = index === rowCount - 1 ? "rounded-b-2xl" : "";
  return `overflow-hidden border-x border-b border-border bg-surface ${top} ${bottom}`;
}

import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ErrorNotice} from './Notice';
import {SkeletonRows} from './Skeleton';
import {QueryPlaceholder, type QueryState} from './States';
import {usePullToRefresh} from './usePullToRefresh';

interface Paging {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options: {cancelRefetch: boolean}) => unknown;
}

interface QueryListProps<Item> {
  query: QueryState & Paging;
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement | null;
  keyOf: (item: Item) => string;
  /** Rows are recycled only into rows of the same type. */
  typeOf?: (item: Item) => string;
  empty: ReactElement;
  header?: ReactElement | null;
}

const CONTENT = {paddingHorizontal: 20, paddingTop: 8, paddingBottom: 20};

export function QueryList<Item>({
  query,
  items,
  renderItem,
  keyOf,
  typeOf,
  empty,
  header,
}: QueryListProps<Item>): ReactElement {
  const pull = usePullToRefresh(query.refetch);
  function loadMore(): void {
    if (query.hasNextPage) query.fetchNextPage?.({cancelRefetch: false});
  }
  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({item, index}) => <View className="pb-2">{renderItem(item, index)}</View>}
      contentContainerStyle={CONTENT}
      keyboardShouldPersistTaps="handled"
      // New rows arrive at the top, where they should be seen and not scrolled past.
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header ? <View className="gap-4 pb-3">{header}</View> : null}
      ListEmptyComponent={query.data === undefined ? <QueryPlaceholder query={query} /> : empty}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <SkeletonRows count={1} />
        ) : (
          <ErrorNotice error={query.isFetchNextPageError && query.error} onRetry={loadMore} />
        )
      }
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      {...pull}
    />
  );
}

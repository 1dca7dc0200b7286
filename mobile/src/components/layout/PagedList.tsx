import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Gap, space } from '@/constants';

import {
  Freshness,
  MessageView,
  type MessageViewProps,
  NoDataView,
  type ReadState,
  WaitView,
} from '../common';
import { usePullToRefresh } from './PageFrame';
import { ORDERED_ROW } from './rowOrder';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'extraData'> {
  /** From `usePages`, or from `useRead` for a list that comes whole. */
  query: ReadState & { loadMore?: () => void; isFetchingNextPage?: boolean };
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: MessageViewProps;
  /** Scrolls with the rows, and stays while they load. */
  header?: ReactNode;
  footer?: ReactNode;
  gap?: Gap;
  stamped?: boolean;
}

const NO_ANCHOR = { disabled: true };

/** For a page with `scroll={false}`. Not in the folder's index, so Home starts without FlashList. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  empty,
  header,
  footer,
  gap = 'lg',
  stamped,
  ...list
}: PagedListProps<Item>): ReactElement {
  const pull = usePullToRefresh(query.refetch);
  return (
    <FlashList
      {...list}
      {...pull}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View {...ORDERED_ROW} style={{ paddingBottom: space[gap] }}>
          {renderItem(item, index)}
        </View>
      )}
      onEndReached={query.loadMore}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={[styles.header, Boolean(header) && styles.spaced]}>
          {header}
          <Freshness query={query} stamped={stamped} />
        </View>
      }
      ListEmptyComponent={
        query.data === undefined ? <NoDataView query={query} /> : <MessageView {...empty} />
      }
      ListFooterComponent={query.isFetchingNextPage ? <WaitView /> : <>{footer}</>}
    />
  );
}

const styles = StyleSheet.create({
  // Reaches the page's edges, so that the scroll bar does not lie on the cards.
  list: { marginHorizontal: -space.gutter },
  content: { paddingBottom: space.lg, paddingHorizontal: space.gutter },
  header: { gap: space.block, paddingBottom: space.xxs },
  spaced: { paddingBottom: space.block },
});

import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page } from '@voucher/core/api';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { colors, radius, space } from '@/theme';
import { Button } from './Button';
import { OfflineBanner, QueryView } from './QueryView';
import { SkeletonRows } from './Skeleton';
import { Text } from './Text';

/** New rows arrive at the top and must be seen, not scrolled past. */
const FOLLOW_TOP = { disabled: true };

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Usually a `ListRow`: the list draws the card around it. */
  renderItem: (item: Item) => ReactElement;
  /** Neighbours with the same heading share a card under it. */
  groupBy?: (item: Item) => string;
  header?: ReactNode;
  empty: ReactNode;
}

/** Fills a `<Screen scroll={false}>`, with every state of the query. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  groupBy,
  header,
  empty,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const pull = usePullToRefresh(query.refetch);
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const headings = items.map((item) => groupBy?.(item) ?? '');
  const rows = items.map((item, index) => ({
    item,
    heading: headings[index],
    isFirst: headings[index] !== headings[index - 1],
    isLast: headings[index] !== headings[index + 1],
  }));
  const loadMore = (): void => void query.fetchNextPage();

  return (
    <FlashList
      {...pull}
      data={rows}
      keyExtractor={({ item }) => item.id}
      getItemType={({ isFirst }) => String(isFirst)}
      maintainVisibleContentPosition={FOLLOW_TOP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={() =>
        query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError && loadMore()
      }
      renderItem={({ item: { item, heading, isFirst, isLast } }) => (
        <>
          {isFirst && heading ? (
            <Text variant="label" color="secondary" heading={2} style={styles.heading}>
              {heading}
            </Text>
          ) : null}
          <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
            {renderItem(item)}
          </View>
        </>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner query={query} />
          {header}
        </View>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={<SkeletonRows count={6} />}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.brand}
            style={styles.spinner}
          />
        ) : query.hasNextPage ? (
          // Scrolling loads more by itself; this is for a screen reader, and for after a failure.
          <Button
            variant="quiet"
            label={t('common.more')}
            disabled={query.isPaused}
            onPress={loadMore}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.edge, paddingBottom: space.huge },
  header: { gap: space.md, paddingBottom: space.sm },
  heading: { paddingVertical: space.sm },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: space.md,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  spinner: { padding: space.lg },
});

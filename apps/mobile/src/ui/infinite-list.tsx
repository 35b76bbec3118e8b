import { type ReactNode, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type Pages, refreshEverything } from '../api';
import { Button } from './button';
import { Stack } from './layout';
import { LegendList } from './legend-list';
import { QueryView } from './states';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';
import { usePress } from './touchable';

interface InfiniteListProps<Item> {
  pages: Pages<Item>;
  renderItem: (item: Item) => ReactNode;
  /** Neighbours with the same heading, such as a day, share a card under it. */
  headingOf?: (item: Item) => string;
  /** Scrolls with the list. */
  header?: ReactNode;
  empty: ReactNode;
}

/** A paged list of rows on cards, with all its states. It goes in a `<Screen scrolls={false}>`. */
export function InfiniteList<Item extends { id: string }>({
  pages: { items, query },
  renderItem,
  headingOf,
  header,
  empty,
}: InfiniteListProps<Item>): ReactNode {
  const colors = useColors();
  const refresh = usePress(refreshEverything);
  // Rows are drawn again only when their item or this changes.
  const rowInputs = useMemo(() => ({ renderItem, colors }), [renderItem, colors]);
  const groupAt = (index: number): string | undefined => {
    const item = items[index];
    return item && (headingOf?.(item) ?? '');
  };
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  return (
    <LegendList
      data={items}
      extraData={rowInputs}
      keyExtractor={(item) => item.id}
      estimatedItemSize={60}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      refreshing={refresh.isRunning}
      onRefresh={refresh.press}
      onEndReached={loadMore}
      ListHeaderComponent={<Stack style={header ? styles.header : undefined}>{header}</Stack>}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={
        <Stack padding="md">
          {query.isFetchingNextPage && <ActivityIndicator aria-label="Loading more" color={colors.action} />}
          {query.hasNextPage && !query.isFetchingNextPage && (
            <Button label="Load more" variant="secondary" onPress={loadMore} />
          )}
        </Stack>
      }
      renderItem={({ item, index }) => {
        const group = groupAt(index);
        const isFirst = group !== groupAt(index - 1);
        return (
          <>
            {isFirst && group ? (
              <Text
                variant="label"
                color="secondary"
                role="heading"
                style={[styles.heading, index > 0 && styles.laterHeading]}
              >
                {group}
              </Text>
            ) : null}
            <View
              style={[
                styles.row,
                { backgroundColor: colors.card },
                isFirst && styles.first,
                group !== groupAt(index + 1) && styles.last,
              ]}
            >
              {renderItem(item)}
            </View>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // On the web the list reads these as CSS, which has no paddingHorizontal.
  content: { paddingLeft: SPACE.lg, paddingRight: SPACE.lg, paddingTop: SPACE.sm },
  header: { paddingBottom: SPACE.md },
  heading: { paddingBottom: SPACE.sm, paddingHorizontal: 2 },
  laterHeading: { paddingTop: SPACE.lg },
  row: { paddingHorizontal: SPACE.lg },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, paddingTop: SPACE.xs },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    paddingBottom: SPACE.xs,
  },
});

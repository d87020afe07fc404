import { FlatList, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { Loading, QueryState } from './QueryState.js';

// The least that the top bar and a list's tools take of the window's height.
const ABOVE_A_LIST = 200;

/**
 * A windowed list for a query of `{items}`, which fetches more as it scrolls. Its parent must not scroll. It first draws
 * as many rows of about `rowHeight` as are in sight.
 */
export function CardList({ query, renderItem, empty, columns = 1, rowHeight = 60, plain, ...props }) {
  const { height } = useLayout();
  const fetchMore = () => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage();
  return (
    <QueryState query={query} plain={plain}>
      {({ items }) => (
        <FlatList
          // A FlatList cannot change its number of columns in place.
          key={columns}
          numColumns={columns}
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => (
            <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderItem(item)}</View>
          )}
          ListEmptyComponent={<View style={styles.cell}>{empty}</View>}
          ListFooterComponent={query.isFetchingNextPage ? <Loading onBackdrop={!plain} /> : null}
          initialNumToRender={Math.ceil(Math.max(1, height - ABOVE_A_LIST) / rowHeight)}
          onEndReached={fetchMore}
          onEndReachedThreshold={4}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          {...props}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, margin: -5 },
  cell: { padding: 5 },
});

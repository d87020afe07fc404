import { FlatList, StyleSheet, View } from 'react-native';
import { Loading, QueryState } from './QueryState.js';

/** A windowed list for a query of `{items}`, which fetches more as it scrolls. Its parent must not scroll. */
export function CardList({ query, renderItem, empty, columns = 1, plain, ...props }) {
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

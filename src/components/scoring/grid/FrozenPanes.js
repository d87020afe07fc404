// A list that scrolls both ways under a fixed header, beside a fixed first column. A browser does that with one
// scroller and sticky positions. A phone scrolls one way at a time, so there the column is moved against the scroll.
import { createContext, use, useState } from 'react';
import { Animated, FlatList, Platform, StyleSheet, View } from 'react-native';
import { colors } from '../../../theme.js';

const inBrowser = Platform.OS === 'web';
const HEADER = [0];
const ScrolledContext = createContext(null);

function BrowserPanes({ width, frozenWidth, rowHeight, onScrollAcross, ...list }) {
  const clearOfPanes = {
    scrollPaddingLeft: frozenWidth + 6,
    scrollPaddingRight: 6,
    scrollPaddingTop: rowHeight + 4,
    scrollPaddingBottom: rowHeight,
  };
  return (
    <FlatList
      stickyHeaderIndices={HEADER}
      onScroll={({ nativeEvent }) => onScrollAcross(nativeEvent.contentOffset.x)}
      style={[styles.bothWays, clearOfPanes]}
      contentContainerStyle={{ minWidth: width }}
      {...list}
    />
  );
}

function PhonePanes({ width, frozenWidth, rowHeight, onScrollAcross, ...list }) {
  const [scrolled] = useState(() => new Animated.Value(0));
  return (
    <ScrolledContext value={scrolled}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
          useNativeDriver: true,
          listener: ({ nativeEvent }) => onScrollAcross(nativeEvent.contentOffset.x),
        })}
        contentContainerStyle={[styles.atLeastFull, { width }]}
      >
        <FlatList stickyHeaderIndices={HEADER} removeClippedSubviews={false} {...list} />
      </Animated.ScrollView>
    </ScrolledContext>
  );
}

/** A FlatList whose rows are `width` wide. */
export const FrozenPanes = inBrowser ? BrowserPanes : PhonePanes;

/** Scrolls the focused cell, which is in row `index`, into sight. In a browser, scrolling to a row loses the column. */
export function revealCell(list, index) {
  if (inBrowser) document.activeElement.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  else list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
}

/** The part of a row that stays put. */
export function Frozen({ style, children }) {
  const scrolled = use(ScrolledContext);
  const [Pane, pinned] = inBrowser ? [View, styles.sticky] : [Animated.View, { transform: [{ translateX: scrolled }] }];
  return <Pane style={[styles.frozen, pinned, style]}>{children}</Pane>;
}

const styles = StyleSheet.create({
  bothWays: { flex: 1, overflowX: 'auto' },
  atLeastFull: { minWidth: '100%' },
  frozen: {
    zIndex: 2,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.white,
  },
  sticky: { position: 'sticky', left: 0 },
});

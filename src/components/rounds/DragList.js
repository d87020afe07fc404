import { Platform, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useLayout } from '../../hooks/useLayout.js';
import { TOUCH, colors } from '../../theme.js';
import { Icon } from '../base/index.js';

const isWeb = Platform.OS === 'web';
// Only the column of handles drags, so the rest of a row still scrolls the page.
const HANDLE_COLUMN = { right: 0, width: TOUCH };
const QUICK_SPRING = { mass: 0.2, stiffness: 400, damping: 18, energyThreshold: 1e-4 };

/** Picks its row up at the first touch, since a long press never starts a drag in browsers. */
export const DragHandle = ({ drag }) => (
  <View
    role="img"
    aria-label="Drag to reorder"
    onStartShouldSetResponder={() => true}
    onResponderGrant={drag}
    style={[styles.handle, isWeb && styles.browserHandle]}
  >
    <Icon name="drag" size={26} color={colors.textSecondary} />
  </View>
);

/** A list inside a scrolling page, whose rows end in a `DragHandle`. `onMove` gets the item and its new place. */
export function DragList({ items, renderItem, onMove }) {
  const { width } = useLayout();
  return (
    <GestureHandlerRootView style={styles.root}>
      <DraggableFlatList
        // Browsers do not tell a row that it has shifted, so a new width measures them all again.
        key={width}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        initialNumToRender={items.length}
        // Turned off in a browser, it would keep the page from scrolling under a finger too.
        scrollEnabled={isWeb}
        dragHitSlop={HANDLE_COLUMN}
        activationDistance={2}
        animationConfig={QUICK_SPRING}
        onDragEnd={({ from, to }) => from !== to && onMove(items[from], to)}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  handle: { width: TOUCH, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  browserHandle: { touchAction: 'none', cursor: 'grab' },
});

import { Platform, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useLayout } from '../../hooks/useLayout.js';
import { TOUCH } from '../../theme.js';

// Only the column of handles drags, so the rest of a row still scrolls the page.
const HANDLE_COLUMN = { right: 0, width: TOUCH };
const QUICK_SPRING = { mass: 0.2, stiffness: 400, damping: 18, energyThreshold: 1e-4 };

/** A list inside a scrolling page, whose rows end in a `DragHandle`. `onMove` gets the item and its new place. */
export default function DragList({ items, renderItem, onMove }) {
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
        scrollEnabled={Platform.OS === 'web'}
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
});

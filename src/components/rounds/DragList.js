import { useReducer, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TOUCH } from '../../theme.js';

const isWeb = Platform.OS === 'web';
const FOCUS_RING = 6;
// Only the column of handles drags, so the rest of a row still scrolls the page.
const HANDLE_COLUMN = { right: 0, width: TOUCH + FOCUS_RING };
const QUICK_SPRING = { mass: 0.2, stiffness: 400, damping: 18, energyThreshold: 1e-4 };

/** A list inside a scrolling page, whose rows end in a `DragHandle`. `onMove` gets the item and its new place. */
export default function DragList({ items, renderItem, onMove }) {
  const [version, startAfresh] = useReducer((count) => count + 1, 0);
  const knownHeight = useRef(0);

  // Browsers do not tell a row that one above it has grown, so the list would go on with old measurements.
  function noteHeight(width, height) {
    if (isWeb && knownHeight.current && knownHeight.current !== height) startAfresh();
    knownHeight.current = height;
  }

  function drop({ from, to }) {
    if (from === to) return;
    onMove(items[from], to);
    // A reordered list resets itself when next idle, which on a busy phone cancels the following drag.
    startAfresh();
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <DraggableFlatList
        key={version}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        initialNumToRender={items.length}
        // Turned off in a browser, it would keep the page from scrolling under a finger too.
        scrollEnabled={isWeb}
        dragHitSlop={HANDLE_COLUMN}
        activationDistance={2}
        animationConfig={QUICK_SPRING}
        onContentSizeChange={noteHeight}
        onDragEnd={drop}
        contentContainerStyle={styles.content}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { marginHorizontal: -FOCUS_RING },
  content: { paddingHorizontal: FOCUS_RING },
});

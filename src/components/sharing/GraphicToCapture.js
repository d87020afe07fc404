import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultsGraphic } from './ResultsGraphic.js';

/** A copy out of sight, since a browser would capture the preview at its small size. `onDrawn` gets its view. */
export function GraphicToCapture({ results, format, onDrawn }) {
  const view = useRef(null);
  // A screen under another has no layout to capture.
  const isInFront = useIsFocused();

  useEffect(() => {
    if (!isInFront) return;
    const frame = requestAnimationFrame(() => onDrawn(view.current));
    return () => cancelAnimationFrame(frame);
  }, [isInFront, onDrawn]);

  return (
    <View aria-hidden style={styles.outOfSight}>
      {isInFront && <ResultsGraphic ref={view} results={results} format={format} />}
    </View>
  );
}

const styles = StyleSheet.create({
  outOfSight: { position: 'absolute', top: 0, left: -5000, pointerEvents: 'none' },
});

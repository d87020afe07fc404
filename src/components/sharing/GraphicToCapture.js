import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useIsFocused } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultsGraphic } from './ResultsGraphic.js';

/** A copy out of sight, since a browser would capture the preview at its small size. `onDrawn` gets its view. */
export function GraphicToCapture({ results, format, onDrawn }) {
  const view = useRef(null);
  // A screen under another has no layout to capture, and shields are drawn with the icon font.
  const isInFront = useIsFocused();
  const [iconsLoaded, iconsError] = useFonts(MaterialCommunityIcons.font);
  const canDraw = isInFront && Boolean(iconsLoaded || iconsError);

  useEffect(() => {
    if (!canDraw) return;
    const frame = requestAnimationFrame(() => onDrawn(view.current));
    return () => cancelAnimationFrame(frame);
  }, [canDraw, onDrawn]);

  return (
    <View aria-hidden style={styles.outOfSight}>
      {canDraw && <ResultsGraphic ref={view} results={results} format={format} />}
    </View>
  );
}

const styles = StyleSheet.create({
  outOfSight: { position: 'absolute', top: 0, left: -5000, pointerEvents: 'none' },
});

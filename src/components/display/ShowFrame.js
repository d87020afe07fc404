import { useIsFocused } from '@react-navigation/native';
import { SECOND } from '@tallyho/rules/time';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIdle } from '../../hooks/useIdle.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { colors, radii } from '../../theme.js';
import { Backdrop, IconButton, Loading } from '../base/index.js';
import { Slide } from '../slides/Slide.js';

const DOCK_HEIGHT = 180;

const keepFocus = (event) => event.preventDefault();

/**
 * A slide over the whole screen. The `controls` and the pointer leave when nobody touches them, and a `notice` stays.
 * With `tapsDrive`, a tap on the slide does not bring the controls back: a small handle does.
 */
export function ShowFrame({ slide, countdown, onTap, tapsDrive, controls, notice }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useLayout();
  const [idle, wake] = useIdle(4 * SECOND);
  const isInFront = useIsFocused();
  const moves = !useReducedMotion();
  // An upright phone has room to keep the controls under the slide.
  const isDocked = tapsDrive && height > width;
  const insets = useMemo(
    () => ({ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: isDocked ? DOCK_HEIGHT : 0 }),
    [top, left, right, isDocked],
  );
  // The controls grow with a television, to be read from across the room.
  const zoom = Math.max(1, Math.min(width / 1280, height / 720));
  const away = idle && !isDocked;

  function tap(event) {
    if (!tapsDrive) wake();
    onTap(event.nativeEvent.pageX / width);
  }

  return (
    <View
      role="main"
      style={styles.fill}
      onPointerMove={(event) => event.nativeEvent.pointerType === 'mouse' && wake()}
    >
      <StatusBar hidden={isInFront} style="light" />
      <NavigationBar hidden={isInFront} />
      <Pressable
        accessible={false}
        tabIndex={-1}
        aria-live="polite"
        onPress={tap}
        onMouseDown={keepFocus}
        style={[styles.fill, Platform.OS === 'web' && { cursor: idle ? 'none' : 'default' }]}
      >
        {slide ? (
          <Slide slide={slide} countdown={countdown} moves={moves} insets={insets} />
        ) : (
          <Backdrop>
            <Loading onBackdrop />
          </Backdrop>
        )}
      </Pressable>
      {/* A clicked button must not take the focus, or Space would press it again in place of moving on. */}
      <View
        style={[
          styles.dock,
          away && styles.oneLine,
          { bottom: bottom + 12, width: width / zoom - 16, transform: [{ scale: zoom }] },
        ]}
        onMouseDown={keepFocus}
      >
        {notice}
        <View role="toolbar" style={[styles.bar, away && styles.away]} onFocus={wake} onTouchStart={wake}>
          {controls}
        </View>
        {away && tapsDrive && (
          <IconButton icon="dots-horizontal" label="Show the controls" color={colors.rising} onPress={wake} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dock: {
    position: 'absolute',
    alignSelf: 'center',
    transformOrigin: 'bottom',
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
  oneLine: { flexDirection: 'row', justifyContent: 'center' },
  bar: {
    maxWidth: '100%',
    padding: 8,
    gap: 8,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.glassBorder,
    backgroundColor: colors.backdrop[0],
  },
  // Still there for the Tab key and for screen readers.
  away: { position: 'absolute', bottom: 0, opacity: 0, pointerEvents: 'none' },
});

import { createContext, use, useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';

// Short, since a TV with no GPU blends the whole screen for each frame of it.
const DURATION = 100;
// Legible from the first frame, so that the transition never delays the slide.
const FAINTEST = 0.5;

/** Whether slides fade as they come in. */
export const MotionContext = createContext(false);

function NativeEntrance({ style, children }) {
  const [opacity] = useState(() => new Animated.Value(FAINTEST));
  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    const animation = Animated.timing(opacity, { toValue: 1, duration: DURATION, easing, useNativeDriver: true });
    animation.start();
    return animation.stop;
  }, [opacity]);
  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}

/** A browser plays an animation again when its name changes, so two take turns and a slide reuses the last one's nodes. */
function WebEntrance({ slideKey, style, children }) {
  const [last, setLast] = useState({ slideKey, isOdd: false });
  if (last.slideKey !== slideKey) setLast({ slideKey, isOdd: !last.isOdd });
  return <View style={[style, last.isOdd ? styles.odd : styles.even]}>{children}</View>;
}

/** Fades in with each slide, off the thread that draws the next. */
export function Entrance({ slideKey, ...view }) {
  if (!use(MotionContext)) return <View {...view} />;
  return Platform.OS === 'web' ? (
    <WebEntrance slideKey={slideKey} {...view} />
  ) : (
    <NativeEntrance key={slideKey} {...view} />
  );
}

const fadeFrom = (start) => ({
  animationKeyframes: [{ [start]: { opacity: FAINTEST } }],
  animationDuration: `${DURATION}ms`,
  animationTimingFunction: 'ease-out',
});

const styles = StyleSheet.create({ even: fadeFrom('from'), odd: fadeFrom('0%') });

import { createContext, use, useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';

const DURATION = 160;
// Legible from the first frame, so that the transition never delays the slide.
const FROM = { opacity: 0.55, drop: 14 };

/** Whether slides move as they come in. */
export const MotionContext = createContext(false);

function NativeEntrance({ style, children }) {
  const [arrived] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    const animation = Animated.timing(arrived, { toValue: 1, duration: DURATION, easing, useNativeDriver: true });
    animation.start();
    return animation.stop;
  }, [arrived]);

  const between = (...outputRange) => arrived.interpolate({ inputRange: [0, 1], outputRange });
  const motion = { opacity: between(FROM.opacity, 1), transform: [{ translateY: between(FROM.drop, 0) }] };
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}

/** Rises into place when it mounts, off the thread that draws the next slide: in a browser, that takes CSS. */
export function Entrance({ style, children }) {
  const moves = use(MotionContext);
  if (moves && Platform.OS !== 'web') return <NativeEntrance style={style}>{children}</NativeEntrance>;
  return <View style={[style, moves && styles.rising]}>{children}</View>;
}

const styles = StyleSheet.create({
  rising: {
    animationKeyframes: [{ from: { opacity: FROM.opacity, transform: `translateY(${FROM.drop}px)` } }],
    animationDuration: `${DURATION}ms`,
    animationTimingFunction: 'ease-out',
  },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, hues } from '../../theme.js';

const COLOURS = [colors.accent, colors.white, ...Object.values(hues), colors.accent];

// Multiples of an irrational number scatter evenly, and the same way on every display.
const scatter = (index, step) => (index * step) % 1;

/** It bursts from the top corners and thins into the margins, clear of the names and the QR code. */
const PIECES = Array.from({ length: 64 }, (_, index) => ({
  [index % 2 ? 'left' : 'right']: 4 + scatter(index, Math.SQRT2) * Math.max(36, 330 - index * 6),
  top: `${1 + (index / 64) ** 3 * 50 + index * 0.15}%`,
  width: 12 + scatter(index, Math.E) * 10,
  backgroundColor: COLOURS[index % COLOURS.length],
  transform: [{ rotate: `${index * 67}deg` }],
}));

export const Confetti = memo(function Confetti() {
  return PIECES.map((piece, index) => <View key={index} style={[styles.piece, piece]} />);
});

const styles = StyleSheet.create({
  piece: { position: 'absolute', height: 9, borderRadius: 2 },
});

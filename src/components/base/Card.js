import { StyleSheet, View } from 'react-native';
import { cardShadow, colors, radii } from '../../theme.js';
import { Tappable } from './Tappable.js';

/** A white card, tappable as a whole if it has `onPress`. `stripe` makes it a banner. */
export function Card({ stripe, style, children, ...props }) {
  const Frame = props.onPress ? Tappable : View;
  return (
    <Frame style={[styles.card, stripe && styles.stripe, style]} {...props}>
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10, borderRadius: radii.card, backgroundColor: colors.white, ...cardShadow },
  stripe: { borderLeftWidth: 6, borderLeftColor: colors.accent },
});

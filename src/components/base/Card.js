import { StyleSheet, View } from 'react-native';
import { cardShadow, colors, radii } from '../../theme.js';
import { AppText } from './AppText.js';
import { IconDisc } from './Icon.js';
import { Row, Stack } from './Layout.js';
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

/** A card's title over any `caption`, beside any `icon` in a disc of its `color`. */
export function CardHeading({ title, caption, icon, color }) {
  return (
    <Row gap={12}>
      {icon && <IconDisc name={icon} color={color} />}
      <Stack fill gap={2}>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        {Boolean(caption) && <AppText variant="caption">{caption}</AppText>}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10, borderRadius: radii.card, backgroundColor: colors.white, ...cardShadow },
  stripe: { borderLeftWidth: 6, borderLeftColor: colors.accent },
});

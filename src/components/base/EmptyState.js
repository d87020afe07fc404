import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { IconDisc } from './Icon.js';
import { Row } from './Layout.js';

/** Says why there is nothing to show, with the next steps as children. `plain` is for inside a card or modal. */
export function EmptyState({ icon, color, title, message, plain, children }) {
  const Frame = plain ? View : Card;
  return (
    <Frame style={styles.frame}>
      <IconDisc name={icon} color={color} size={64} />
      <AppText variant="heading" center>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText center color={colors.textSecondary} style={styles.message}>
          {message}
        </AppText>
      )}
      {Boolean(children) && (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingVertical: 28, gap: 10 },
  message: { maxWidth: 440, lineHeight: 21 },
  actions: { maxWidth: '100%', justifyContent: 'center', marginTop: 4 },
});

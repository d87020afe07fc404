import { StyleSheet } from 'react-native';
import { cardShadow, colors, radii } from '../../theme.js';
import { AppText, Icon, Row } from '../base/index.js';

/** One line over a slide's footer, with its buttons as children, so that the room can still read the slide. */
export function ShowNotice({ icon, text, children }) {
  return (
    <Row wrap gap={10} style={styles.notice}>
      <Row role="status" style={styles.words}>
        <Icon name={icon} />
        <AppText variant="heading" style={styles.text}>
          {text}
        </AppText>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '100%',
    justifyContent: 'center',
    padding: 8,
    borderRadius: radii.card,
    backgroundColor: colors.white,
    ...cardShadow,
  },
  words: { flexShrink: 1, paddingHorizontal: 8 },
  text: { flexShrink: 1 },
});

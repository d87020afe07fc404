import { StyleSheet } from 'react-native';
import { AppText, Card, Row } from '../base/index.js';

/** A line about the night as a whole, with its buttons. */
export function Banner({ text, children }) {
  return (
    <Card stripe style={styles.banner}>
      <AppText role="status" variant="strong" style={styles.text}>
        {text}
      </AppText>
      {children && <Row style={styles.buttons}>{children}</Row>}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, paddingVertical: 8, paddingRight: 8 },
  text: { flexGrow: 100, flexShrink: 1, fontSize: 14 },
  buttons: { flexGrow: 1, maxWidth: '100%' },
});

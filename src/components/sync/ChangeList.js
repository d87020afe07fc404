import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme.js';
import { AppText, Button, Row, Stack } from '../base/index.js';

const AT_FIRST = 4;
const AT_A_TIME = 50;

/** A titled list that starts short, since a whole night may be waiting. Its buttons are the children. */
export function ChangeList({ title, explanation, items, renderItem, children }) {
  const [shown, setShown] = useState(AT_FIRST);
  const next = Math.min(AT_A_TIME, items.length - shown);
  return (
    <Stack gap={8}>
      <AppText role="heading" aria-level={3} variant="heading">
        {title}
      </AppText>
      {Boolean(explanation) && <AppText variant="caption">{explanation}</AppText>}
      <Stack role="list" gap={6}>
        {items.slice(0, shown).map(renderItem)}
      </Stack>
      {next > 0 && <Button variant="link" title={`Show ${next} more`} onPress={() => setShown(shown + next)} />}
      {Boolean(children) && <Row wrap>{children}</Row>}
    </Stack>
  );
}

export function ChangeRow({ about, value, note, noteColor, children }) {
  return (
    <Row role="listitem" wrap style={styles.row}>
      <Stack gap={2} style={styles.words}>
        <AppText variant="strong">{about}</AppText>
        <AppText>{value}</AppText>
        {Boolean(note) && (
          <AppText variant="caption" color={noteColor}>
            {note}
          </AppText>
        )}
      </Stack>
      {Boolean(children) && (
        <Row wrap gap={4} style={styles.buttons}>
          {children}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSoft,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  buttons: { marginLeft: 'auto', maxWidth: '100%' },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import { Button, Field, IconButton, Row, TextField } from '../base/index.js';

/**
 * A list of texts, with a row for each. `nameOf(index)` labels a row, `lead(index)` is drawn before it, and `children`
 * stand beside the button that adds one. `onChange` gets the list, and the index of a row that was removed.
 */
export function ListField({ value: texts, onChange, count, nameOf, lead, addTitle, multiline, children, ...field }) {
  const [added, setAdded] = useState(null);

  function add() {
    setAdded(texts.length);
    onChange([...texts, '']);
  }

  const write = (index, text) => onChange(texts.map((other, at) => (at === index ? text : other)));
  const without = (index) => texts.filter((_, at) => at !== index);

  return (
    <Field {...field}>
      {texts.map((text, index) => (
        <Row key={index} gap={6}>
          {lead?.(index)}
          <TextField
            aria-label={nameOf(index)}
            autoFocus={index === added}
            multiline={multiline}
            inputStyle={multiline && styles.twoLines}
            value={text}
            onChange={(typed) => write(index, typed)}
            style={styles.text}
          />
          {texts.length > count.min && (
            <IconButton
              icon="close"
              label={`Remove ${nameOf(index)}`}
              color={colors.textSecondary}
              onPress={() => onChange(without(index), index)}
              style={styles.remove}
            />
          )}
        </Row>
      ))}
      <Row wrap gap={6}>
        {texts.length < count.max && <Button variant="quiet" icon="plus" title={addTitle} onPress={add} />}
        {children}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minWidth: 0 },
  twoLines: { minHeight: 68 },
  remove: { marginLeft: -6, marginRight: -10 },
});

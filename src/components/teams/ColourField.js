import { StyleSheet } from 'react-native';
import { TOUCH, hues, inkOn, radii } from '../../theme.js';
import { Columns, Field, Icon, Stack, Tappable } from '../base/index.js';

export function ColourField({ label, value, error, onChange }) {
  return (
    <Field label={label} error={error}>
      <Stack role="radiogroup" aria-label={label}>
        <Columns count={4} gap={8}>
          {Object.entries(hues).map(([name, colour]) => (
            <Tappable
              key={name}
              role="radio"
              label={name}
              aria-checked={colour === value}
              onPress={() => onChange(colour)}
              style={[styles.swatch, { backgroundColor: colour }]}
            >
              {colour === value && <Icon name="check-bold" color={inkOn(colour)} />}
            </Tappable>
          ))}
        </Columns>
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: { height: TOUCH, borderRadius: radii.control, alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet } from 'react-native';
import { TOUCH, colors } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Stack } from './Layout.js';
import { Tappable } from './Tappable.js';

export const TickBox = ({ ticked }) => (
  <Icon
    name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    size={28}
    color={ticked ? colors.primary : colors.textSecondary}
  />
);

/** A yes or no, tappable along its whole row. */
export function CheckField({ label, hint, value, onChange, disabled }) {
  return (
    <Tappable
      role="checkbox"
      label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <TickBox ticked={value} />
      <Stack fill gap={0}>
        <AppText variant="strong">{label}</AppText>
        {Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 10 },
});

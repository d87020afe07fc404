import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate } from '@tallyho/rules/dates';
import dayjs from 'dayjs';
import { Platform, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { colors } from '../../theme.js';
import { AppText } from './AppText.js';
import { Field, inputStyles } from './Field.js';
import { Tappable } from './Tappable.js';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// The community picker draws nothing in a browser, which has inputs of its own.
function BrowserInput({ mode, label, value, error, onChange }) {
  const style = StyleSheet.flatten([inputStyles.box, inputStyles.text, error && inputStyles.invalid, styles.browser]);
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}

function PhonePicker({ mode, label, value, error, onChange }) {
  const picker = {
    mode,
    value: dayjs(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`).toDate(),
    onValueChange: (event, picked) => onChange(dayjs(picked).format(FORMATS[mode])),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        accentColor={colors.primary}
        style={styles.ios}
      />
    );
  }
  return (
    <Tappable
      label={label}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={[inputStyles.box, styles.android, error && inputStyles.invalid]}
    >
      <AppText>{mode === 'date' ? formatDate(value) : value}</AppText>
    </Tappable>
  );
}

/** The platform's own picker. With `mode="date"` the value is YYYY-MM-DD, and with `mode="time"` it is HH:mm. */
export function DateTimeField({ style, hint, ...props }) {
  const Picker = Platform.OS === 'web' ? BrowserInput : PhonePicker;
  const { hasLargeText } = useLayout();
  return (
    <Field label={props.label} hint={hint} error={props.error} style={[style, hasLargeText && styles.wholeLine]}>
      <Picker {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  wholeLine: { minWidth: '100%' },
  browser: { width: '100%', boxSizing: 'border-box' },
  ios: { alignSelf: 'flex-start' },
  android: { justifyContent: 'center' },
});

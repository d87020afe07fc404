import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii } from '../../theme.js';
import { IconButton } from './Button.js';
import { inputStyles } from './Field.js';
import { Icon } from './Icon.js';

/** `plain` is for inside a card or modal. */
export function SearchField({ label, value, onChange, plain, style, ...props }) {
  return (
    <View style={[styles.frame, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[plain ? inputStyles.box : styles.onBackdrop, inputStyles.text, styles.input]}
        {...props}
      />
      <Icon name="magnify" color={colors.textSecondary} style={styles.lens} />
      {Boolean(value) && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} style={styles.clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  onBackdrop: { minHeight: 55, backgroundColor: colors.white, outlineColor: colors.accent },
  input: { width: '100%', paddingLeft: 44, paddingRight: 48, borderRadius: radii.search },
  lens: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 4 },
});

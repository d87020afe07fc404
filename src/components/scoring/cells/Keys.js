import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout.js';
import { TOUCH, colors, fonts, radii } from '../../../theme.js';
import { AppText, Icon, Tappable } from '../../base/index.js';
import { TIGHT_SCALE } from './cellStyles.js';

const ROOMY_HEIGHT = 700;

// A browser would move the focus to the key, and the cell would save a number that is half typed.
const keepFocus = (event) => event.preventDefault();

/** A keypad. `keys` are `{onPress, text?, icon?, label?, main?, disabled?}`. `flat` puts them in one line if they fit. */
export function Keys({ keys, flat }) {
  const { height } = useLayout();
  const shape = flat ? styles.flat : [styles.fifth, height > ROOMY_HEIGHT && keys.length <= 15 && styles.tall];
  return (
    <View role="group" aria-label="Keypad" onMouseDown={keepFocus} style={styles.keys}>
      {keys.map(({ text, icon, main, ...key }) => (
        <Tappable
          key={text ?? icon}
          style={[styles.key, shape, main && styles.main]}
          pressedStyle={styles.pressed}
          {...key}
        >
          {icon ? (
            <Icon name={icon} color={main ? colors.white : colors.text} />
          ) : (
            <AppText maxFontSizeMultiplier={TIGHT_SCALE} style={[styles.text, text.length > 3 && styles.word]}>
              {text}
            </AppText>
          )}
        </Tappable>
      ))}
    </View>
  );
}

/** The keys from `first` to `last`, each a whole number in one tap. */
export const numberKeys = (first, last, onPress, disabled) =>
  Array.from({ length: last - first + 1 }, (_, index) => String(first + index)).map((text) => ({
    text,
    disabled,
    onPress: () => onPress(text),
  }));

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  key: {
    flexGrow: 1,
    minHeight: TOUCH + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  fifth: { flexBasis: '17%' },
  flat: { flexBasis: TOUCH, maxWidth: 2 * TOUCH },
  tall: { minHeight: 52 },
  main: { backgroundColor: colors.primary },
  pressed: { backgroundColor: colors.accent },
  text: { fontFamily: fonts.black, fontSize: 20 },
  word: { fontSize: 14 },
});

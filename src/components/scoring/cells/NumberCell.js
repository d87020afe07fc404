import { formatPoints } from '@tallyho/rules/points';
import { useLayoutEffect } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { useCursor, useDraft, useIsInHand } from '../../../hooks/useCellCursor.js';
import { useIsLocked } from '../../../hooks/useScoreboard.js';
import { browserTextScale } from '../../../services/device/textScale.js';
import { colors, fonts } from '../../../theme.js';
import { inputStyles } from '../../base/index.js';
import { TIGHT_SCALE, cellStyles, cellWidth } from './cellStyles.js';
import { useCellFocus } from './useCellFocus.js';

export const LONGEST_NUMBER = 7;

const inBrowser = Platform.OS === 'web';

/** Filled from a keyboard or from our keypad. The phone's own would cover the sheet, and many have no minus sign. */
export function NumberCell({ cell, label, number, placeholder }) {
  const cursor = useCursor();
  const locked = useIsLocked();
  const draft = useDraft(cell);
  const inHand = useIsInHand(cell);
  const { ref, ...focus } = useCellFocus(cell);
  const startsAfresh = inHand && (draft?.text === undefined || Boolean(draft.problem));

  // react-native-web's selectTextOnFocus selects after a timeout, which would swallow a quick typist's first digit.
  useLayoutEffect(() => {
    if (startsAfresh && inBrowser && ref.current.isFocused()) ref.current.select();
  }, [startsAfresh, number, ref]);

  // Without this, a tap on the same cell could not bring the keypad back.
  useLayoutEffect(() => {
    if (!inHand && ref.current.isFocused()) ref.current.blur();
  }, [inHand, ref]);

  function type(text) {
    cursor.moveTo(cell);
    cursor.type(text);
  }

  return (
    <TextInput
      ref={ref}
      aria-label={label}
      aria-invalid={Boolean(draft?.problem)}
      value={draft?.text ?? (number === null ? '' : formatPoints(number))}
      placeholder={placeholder}
      placeholderTextColor={colors.textSecondary}
      readOnly={locked}
      inputMode="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={LONGEST_NUMBER}
      maxFontSizeMultiplier={TIGHT_SCALE}
      selectTextOnFocus={!inBrowser}
      submitBehavior="submit"
      onChangeText={type}
      onSubmitEditing={() => inHand && cursor.move('down')}
      onBlur={() => cursor.settle(cell)}
      style={[
        cellStyles.box,
        styles.number,
        { width: cellWidth(cell.part) },
        inHand && !locked && styles.inHand,
        draft?.problem && inputStyles.invalid,
      ]}
      {...focus}
    />
  );
}

const styles = StyleSheet.create({
  number: {
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.black,
    fontSize: 16 * Math.min(browserTextScale, TIGHT_SCALE),
    color: colors.text,
    backgroundColor: colors.surfaceMuted,
    outlineColor: colors.text,
  },
  inHand: { borderColor: colors.text, backgroundColor: colors.white, boxShadow: `0 0 0 2px ${colors.accent}` },
});

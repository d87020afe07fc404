import { StyleSheet } from 'react-native';
import { useCursor } from '../../../hooks/useCellCursor.js';
import { colors } from '../../../theme.js';
import { Icon, Tappable } from '../../base/index.js';
import { cellStyles } from './cellStyles.js';
import { useCellFocus } from './useCellFocus.js';

const VERDICT_SIGNS = {
  true: { name: 'check-bold', size: 20, color: colors.white },
  false: { name: 'close-thick', size: 20, color: colors.danger },
};
const IDLE_SIGNS = {
  right: { name: 'check', size: 20, color: colors.textSecondary },
  wrong: { name: 'close', size: 20, color: colors.textSecondary },
};

/** A tick that turns from right to wrong and back, or one half of a Bet's pair. A long press unmarks the answer. */
export function VerdictCell({ cell, label, verdict }) {
  const cursor = useCursor();
  const focus = useCellFocus(cell);
  const isRight = verdict === true && cell.part !== 'wrong';
  const isWrong = verdict === false && cell.part !== 'right';
  const sign = isRight || isWrong ? VERDICT_SIGNS[verdict] : IDLE_SIGNS[cell.part];
  return (
    <Tappable
      eager
      role={cell.part === 'tick' ? 'checkbox' : 'radio'}
      label={label}
      aria-checked={cell.part === 'wrong' ? isWrong : isRight}
      onPress={() => cursor.press(cell)}
      onLongPress={() => cursor.clear(cell)}
      style={[cellStyles.box, isRight && styles.right, isWrong && styles.wrong]}
      pressedStyle={styles.pressed}
      {...focus}
    >
      {sign && <Icon {...sign} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  right: { borderColor: colors.primary, backgroundColor: colors.primary },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  // Fading or scaling would give the cell a layer of its own, and a browser would sort all its layers again.
  pressed: { borderColor: colors.accent },
});

import { StyleSheet } from 'react-native';
import { useCursor } from '../../../hooks/useCellCursor.js';
import { colors } from '../../../theme.js';
import { Icon, Tappable } from '../../base/index.js';
import { cellStyles } from './cellStyles.js';
import { useCellFocus } from './useCellFocus.js';

/** A tick that turns from right to wrong and back, or one half of a Bet's pair. A long press unmarks the answer. */
export function VerdictCell({ cell, label, verdict }) {
  const cursor = useCursor();
  const focus = useCellFocus(cell);
  const isRight = verdict === true && cell.part !== 'wrong';
  const isWrong = verdict === false && cell.part !== 'right';
  return (
    <Tappable
      role={cell.part === 'tick' ? 'checkbox' : 'radio'}
      label={label}
      aria-checked={cell.part === 'wrong' ? isWrong : isRight}
      onPress={() => cursor.press(cell)}
      onLongPress={() => cursor.clear(cell)}
      style={[cellStyles.box, isRight && styles.right, isWrong && styles.wrong]}
      {...focus}
    >
      {isRight && <Icon name="check-bold" color={colors.white} />}
      {isWrong && <Icon name="close-thick" size={20} color={colors.danger} />}
      {!isRight && !isWrong && cell.part !== 'tick' && (
        <Icon name={cell.part === 'right' ? 'check' : 'close'} size={20} color={colors.textSecondary} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  right: { borderColor: colors.primary, backgroundColor: colors.primary },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
});

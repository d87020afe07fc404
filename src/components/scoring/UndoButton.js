import { StyleSheet } from 'react-native';
import { useCursor } from '../../hooks/useCellCursor.js';
import { useLastAction } from '../../hooks/useScoreboard.js';
import { TOUCH, colors, radii } from '../../theme.js';
import { IconButton } from '../base/index.js';

export function useUndoKey() {
  const cursor = useCursor();
  const disabled = !useLastAction(Boolean);
  return { icon: 'undo', label: 'Undo', disabled, onPress: cursor.undo };
}

export function UndoButton() {
  return <IconButton {...useUndoKey()} style={styles.undo} />;
}

const styles = StyleSheet.create({
  undo: { width: TOUCH + 2, height: TOUCH + 2, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
});

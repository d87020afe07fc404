import { useMemo } from 'react';
import { TOUCH } from '../theme.js';
import { useLayout } from './useLayout.js';

const TWO_LINES = 38;
const SPACING = 7;

/** Rows of one known height let a list draw only those in sight. `windowing` is for a FlatList under `headerRows`. */
export function useTeamRows(headerRows = 0) {
  const { fontScale, height } = useLayout();
  return useMemo(() => {
    const rowHeight = Math.max(TOUCH, Math.round(TWO_LINES * fontScale)) + SPACING;
    const windowing = {
      windowSize: 3,
      nestedScrollEnabled: true,
      initialNumToRender: Math.ceil((0.7 * height) / rowHeight),
      keyExtractor: (team) => team.teamId,
      getItemLayout: (rows, index) => ({ index, length: rowHeight, offset: (headerRows + index) * rowHeight }),
      keyboardShouldPersistTaps: 'handled',
    };
    return { rowHeight, windowing };
  }, [fontScale, height, headerRows]);
}

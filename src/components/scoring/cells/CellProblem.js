import { useDraft } from '../../../hooks/useCellCursor.js';
import { colors } from '../../../theme.js';
import { AppText } from '../../base/index.js';

/** Why a cell's number was refused, if it was. */
export function CellProblem({ cell, style }) {
  const problem = useDraft(cell)?.problem;
  if (!problem) return null;
  return (
    <AppText role="alert" variant="label" color={colors.danger} style={style}>
      {problem}
    </AppText>
  );
}

import { partsOf } from '@tallyho/rules/cells';
import { StyleSheet } from 'react-native';
import { colors } from '../../../theme.js';
import { CELL_GAP, cellWidth } from '../cells/cellStyles.js';

export const SCORE_WIDTH = 58;
const STRETCH = 800;
const NAME_WIDTH = { compact: 128, least: 160, most: 260 };

/**
 * Layout: `{columns, nameWidth, width, room, compact}` for a round in a card that has `room` across. A column is
 * `{question, parts, left, width, voided}`. When `compact`, the round's score stands beside the name.
 */
export function gridLayout({ event, round, voidedIds, room, compact }) {
  let across = 0;
  const columns = round.questions.map((question) => {
    const parts = partsOf(event, question);
    const width = parts.reduce((sum, part) => sum + cellWidth(part) + CELL_GAP, 0);
    across += width;
    return { question, parts, left: across - width, width, voided: voidedIds.includes(question.id) };
  });
  const rest = across + (compact ? 0 : SCORE_WIDTH);
  const nameWidth = compact ? NAME_WIDTH.compact : Math.max(NAME_WIDTH.least, Math.min(NAME_WIDTH.most, room - rest));
  return { columns, nameWidth, width: nameWidth + rest, room, compact };
}

/** How far across a grid is scrolled, in steps coarse enough that a round of usual length is never drawn again. */
export const stretchAt = (scrolled) => Math.max(0, Math.floor(scrolled / STRETCH));

export const stretchOf = ({ columns }, questionId) =>
  stretchAt(columns.find(({ question }) => question.id === questionId)?.left ?? 0);

/** The columns in and around any of these stretches. */
export const columnsNear = ({ columns, room }, stretches) =>
  columns.filter(({ left }) =>
    stretches.some((stretch) => left > (stretch - 0.5) * STRETCH && left < (stretch + 1.25) * STRETCH + room),
  );

export const gridStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.white,
  },
  column: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: CELL_GAP },
  score: { flexGrow: 1, width: SCORE_WIDTH, paddingRight: 2, textAlign: 'right' },
});

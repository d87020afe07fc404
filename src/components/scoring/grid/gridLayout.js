import { partsOf } from '@tallyho/rules/cells';
import { StyleSheet } from 'react-native';
import { colors } from '../../../theme.js';
import { CELL_GAP, cellWidth } from '../cells/cellStyles.js';

const SCORE_WIDTH = 58;
const STRETCH = 800;
const NAME_WIDTH = { compact: 128, compactLarge: 156, least: 160, most: 260 };

/**
 * Layout: `{columns, nameWidth, scoreWidth, width, room, compact, stacked}` for a round in a card that has `room` across.
 * A column is `{question, parts, left, width, voided}`. When `compact`, the round's score stands beside the name or,
 * `stacked`, under it.
 */
export function gridLayout({ event, round, voidedIds, room, compact, hasLargeText }) {
  let across = 0;
  const columns = round.questions.map((question) => {
    const parts = partsOf(event, question);
    const width = parts.reduce((sum, part) => sum + cellWidth(part) + CELL_GAP, 0);
    across += width;
    return { question, parts, left: across - width, width, voided: voidedIds.includes(question.id) };
  });
  const scale = hasLargeText ? 1.5 : 1;
  const scoreWidth = compact ? 0 : SCORE_WIDTH * scale;
  const rest = across + scoreWidth;
  const nameWidth = compact
    ? NAME_WIDTH[hasLargeText ? 'compactLarge' : 'compact']
    : Math.max(NAME_WIDTH.least * scale, Math.min(NAME_WIDTH.most * scale, room - rest));
  return { columns, nameWidth, scoreWidth, width: nameWidth + rest, room, compact, stacked: compact && hasLargeText };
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
  score: { flex: 1, paddingRight: 2, textAlign: 'right' },
});

import { findEntry, placeOf, takesNumber } from '@tallyho/rules/cells';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoundScore, useScoreboard, useSheetFacts, useTeamEntries } from '../../../hooks/useScoreboard.js';
import { TOUCH, cardShadow, colors, fonts, radii } from '../../../theme.js';
import { scoreText } from '../../../utils/scoreWords.js';
import { AppText, Tappable } from '../../base/index.js';
import { ReplacedByTotal } from '../ReplacedByTotal.js';
import { TeamName, sheetNotes } from '../TeamName.js';
import { AnswerCells } from '../cells/AnswerCells.js';
import { CellProblem } from '../cells/CellProblem.js';
import { Frozen } from './FrozenPanes.js';
import { SCORE_WIDTH, gridStyles } from './gridLayout.js';

const BUBBLE_WIDTH = 176;

const GridAnswer = memo(function GridAnswer({ team, round, column, entry }) {
  const { question, parts, width, voided } = column;
  return (
    <View style={[gridStyles.column, { width }]}>
      {voided ? (
        <AppText variant="caption">Void</AppText>
      ) : (
        <AnswerCells team={team} round={round} question={question} parts={parts} entry={entry} />
      )}
    </View>
  );
});

/** Refusals hang under their cells, above the names, and move nothing. */
const Refusals = memo(function Refusals({ teamId, round, layout }) {
  let left = layout.nameWidth;
  return layout.columns.map(({ question, parts: [part], width }) => {
    const place = { left: left + TOUCH + 6 - BUBBLE_WIDTH };
    left += width;
    if (!takesNumber(part)) return null;
    return <CellProblem key={question.id} cell={{ part, teamId, round, question }} style={[styles.bubble, place]} />;
  });
});

const NameButton = memo(function NameButton({ team, round, compact }) {
  const board = useScoreboard();
  const note = sheetNotes(useSheetFacts(team.teamId, round));
  return (
    <Tappable onPress={() => board.open('team', { teamId: team.teamId })} style={styles.nameButton}>
      <TeamName team={team} note={note} compact={compact} />
    </Tappable>
  );
});

export const GridRow = memo(function GridRow({ team, round, layout, height }) {
  const { teamId } = team;
  const { columns, nameWidth, room, compact } = layout;
  const entries = useTeamEntries(teamId);
  const score = scoreText(useRoundScore(teamId, round));
  const total = findEntry(entries, placeOf({ teamId, round }));
  return (
    <View role="group" aria-label={team.name} style={[gridStyles.row, { height }]}>
      <Frozen style={{ width: total ? room - (compact ? 0 : SCORE_WIDTH) : nameWidth }}>
        <View style={[styles.name, { width: nameWidth }]}>
          <NameButton team={team} round={round} compact={compact} />
          {compact && <AppText style={styles.compactScore}>{score}</AppText>}
        </View>
        {total && <ReplacedByTotal team={team} round={round} total={total} style={styles.replaced} />}
      </Frozen>
      {!total &&
        columns.map((column) => (
          <GridAnswer
            key={column.question.id}
            team={team}
            round={round}
            column={column}
            entry={findEntry(entries, placeOf({ teamId, round, question: column.question }))}
          />
        ))}
      {!compact && <AppText style={[gridStyles.score, styles.score]}>{score}</AppText>}
      <Refusals teamId={teamId} round={round} layout={layout} />
    </View>
  );
});

const styles = StyleSheet.create({
  nameButton: { flex: 1, minHeight: TOUCH },
  name: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 6 },
  replaced: { flex: 1, marginLeft: 3 },
  score: { fontFamily: fonts.black },
  compactScore: { fontFamily: fonts.black, fontSize: 13, color: colors.primary },
  bubble: {
    position: 'absolute',
    zIndex: 3,
    top: '100%',
    width: BUBBLE_WIDTH,
    padding: 6,
    fontSize: 12,
    borderRadius: radii.control,
    borderTopRightRadius: 0,
    borderWidth: 1.5,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
    pointerEvents: 'none',
    ...cardShadow,
  },
});

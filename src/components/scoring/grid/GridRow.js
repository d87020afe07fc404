import { findEntry, placeOf, takesNumber } from '@tallyho/rules/cells';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntry, useScoreboard, useSheetFacts, useTeamEntries } from '../../../hooks/useScoreboard.js';
import { roundScoreOf } from '../../../services/scoring/scoreboard.js';
import { TOUCH, cardShadow, colors, fonts, radii } from '../../../theme.js';
import { scoreText } from '../../../utils/scoreWords.js';
import { AppText, Tappable } from '../../base/index.js';
import { BoardText } from '../BoardText.js';
import { ReplacedByTotal } from '../ReplacedByTotal.js';
import { TeamName, sheetNotes } from '../TeamName.js';
import { AnswerCells } from '../cells/AnswerCells.js';
import { CellProblem } from '../cells/CellProblem.js';
import { CELL_GAP } from '../cells/cellStyles.js';
import { Frozen } from './FrozenPanes.js';
import { gridStyles } from './gridLayout.js';

const BUBBLE_WIDTH = 176;

const GridAnswer = memo(function GridAnswer({ team, round, column, before, entry }) {
  const { question, parts, left, width, voided } = column;
  const undrawnWidth = before ? left - before.left - before.width : 0;
  return (
    <View style={[gridStyles.column, { width, marginLeft: undrawnWidth }]}>
      {voided ? (
        <AppText variant="caption">Void</AppText>
      ) : (
        <AnswerCells team={team} round={round} question={question} parts={parts} entry={entry} />
      )}
    </View>
  );
});

function GridAnswers({ team, round, columns }) {
  const { teamId } = team;
  const entries = useTeamEntries(teamId).filter((entry) => entry.roundId === round.id);
  return columns.map((column, place) => (
    <GridAnswer
      key={column.question.id}
      team={team}
      round={round}
      column={column}
      before={columns[place - 1]}
      entry={findEntry(entries, placeOf({ teamId, round, question: column.question }))}
    />
  ));
}

/** Refusals hang under their cells, above the names, and move nothing. */
const Refusals = memo(function Refusals({ teamId, round, columns, nameWidth }) {
  return columns
    .filter(({ parts }) => takesNumber(parts[0]))
    .map(({ question, parts: [part], left }) => (
      <CellProblem
        key={question.id}
        cell={{ part, teamId, round, question }}
        style={[styles.bubble, { left: nameWidth + left + TOUCH + CELL_GAP - BUBBLE_WIDTH }]}
      />
    ));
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

export const GridRow = memo(function GridRow({ team, round, layout, columns, height }) {
  const { teamId } = team;
  const { nameWidth, scoreWidth, room, compact, stacked } = layout;
  const total = useEntry({ teamId, round });
  const score = (state) => scoreText(roundScoreOf(state, teamId, round));
  return (
    <View role="group" aria-label={team.name} style={[gridStyles.row, { height }]}>
      <Frozen style={{ width: total ? room - scoreWidth : nameWidth }}>
        <View style={[styles.name, !stacked && styles.besideScore, { width: nameWidth }]}>
          <NameButton team={team} round={round} compact={compact} />
          {compact && <BoardText select={score} style={styles.compactScore} />}
        </View>
        {total && <ReplacedByTotal team={team} round={round} total={total} brief={stacked} style={styles.replaced} />}
      </Frozen>
      {!total && <GridAnswers team={team} round={round} columns={columns} />}
      {!compact && <BoardText select={score} style={[gridStyles.score, styles.score]} />}
      <Refusals teamId={teamId} round={round} columns={columns} nameWidth={nameWidth} />
    </View>
  );
});

const styles = StyleSheet.create({
  nameButton: { flex: 1, minHeight: TOUCH },
  name: { paddingRight: 6 },
  besideScore: { flexDirection: 'row', alignItems: 'center', gap: 4 },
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

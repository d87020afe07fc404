import { numberIn } from '@tallyho/rules/cells';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useCursor, useIsInHand } from '../../../hooks/useCellCursor.js';
import { useEntry, useRoundScore, useSheetFacts } from '../../../hooks/useScoreboard.js';
import { colors } from '../../../theme.js';
import { cellLabel, scoreText, tableText } from '../../../utils/scoreWords.js';
import { Row } from '../../base/index.js';
import { TeamName, sheetNotes } from '../TeamName.js';
import { CellProblem } from '../cells/CellProblem.js';
import { NumberCell } from '../cells/NumberCell.js';

export const TotalRow = memo(function TotalRow({ team, round, height }) {
  const cell = { part: 'total', teamId: team.teamId, round };
  const cursor = useCursor();
  const inHand = useIsInHand(cell);
  const total = numberIn(useEntry(cell), 'total');
  const score = useRoundScore(team.teamId, round);
  const note = sheetNotes(useSheetFacts(team.teamId, round));
  const fromAnswers = total === null && score !== null;
  return (
    // The whole row leads to its cell, which is what keyboards and screen readers stop at.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => cursor.moveTo(cell)}
      style={[styles.row, inHand && styles.inHand]}
    >
      <Row style={{ height: height - 1 }}>
        <TeamName
          team={team}
          note={note}
          detail={fromAnswers ? 'Marked answer by answer' : tableText(team.tableLabel)}
        />
        <NumberCell
          cell={cell}
          label={cellLabel(team.name, cell)}
          number={total}
          placeholder={scoreText(fromAnswers ? score : null)}
        />
      </Row>
      <CellProblem cell={cell} style={styles.problem} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 4, borderBottomWidth: 1, borderBottomColor: colors.border },
  inHand: { backgroundColor: colors.accentTint },
  problem: { paddingBottom: 6, textAlign: 'right' },
});

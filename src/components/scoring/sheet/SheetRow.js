import { verdictOf } from '@tallyho/rules/cells';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoardEvent, useScoreboard } from '../../../hooks/useScoreboard.js';
import { TOUCH, colors } from '../../../theme.js';
import { NUMBER_NAMES } from '../../../utils/scoreWords.js';
import { AppText, Badge, QuestionTypeIcon, Row, Stack, Tappable } from '../../base/index.js';
import { AcceptedAnswer } from '../AcceptedAnswer.js';
import { AnswerCells } from '../cells/AnswerCells.js';
import { CellProblem } from '../cells/CellProblem.js';
import { CELL_GAP } from '../cells/cellStyles.js';
import { sheetParts } from '../cells/steps.js';

/** One answer on a team's sheet. Once the sheet is `begun`, a Bet or Cascading answer left unmarked stands out. */
export const SheetRow = memo(function SheetRow({ team, round, question, number, entry, voided, begun }) {
  const board = useScoreboard();
  const parts = sheetParts(useBoardEvent(), question);
  const needs = !voided && NUMBER_NAMES[question.type];
  const isOverlooked = Boolean(needs) && begun && verdictOf(entry) === null;
  return (
    <View style={[styles.row, isOverlooked && styles.overlooked]}>
      <Row gap={CELL_GAP}>
        <Tappable
          tabIndex={-1}
          onPress={() => board.open('question', { questionId: question.id })}
          style={styles.words}
        >
          <AppText variant="label" style={styles.number}>
            {number}
          </AppText>
          <Stack fill gap={0}>
            <AcceptedAnswer question={question} />
            {needs && (
              <Row gap={4}>
                <QuestionTypeIcon type={question.type} size={15} />
                <AppText variant={isOverlooked ? 'label' : 'caption'} color={isOverlooked && colors.accentText}>
                  {isOverlooked ? `${entry ? 'Right or wrong' : needs}?` : needs}
                </AppText>
              </Row>
            )}
          </Stack>
        </Tappable>
        {voided ? (
          <Badge text="Void" tone="neutral" style={styles.voided} />
        ) : (
          <AnswerCells team={team} round={round} question={question} parts={parts} entry={entry} />
        )}
      </Row>
      <CellProblem cell={{ part: parts[0], teamId: team.teamId, question }} style={styles.problem} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 0.5, paddingHorizontal: 3, borderBottomWidth: 1, borderBottomColor: colors.border },
  overlooked: { backgroundColor: colors.accentTint },
  words: { flex: 1, minHeight: TOUCH, paddingVertical: 3, flexDirection: 'row', alignItems: 'center' },
  number: { minWidth: 24 },
  voided: { alignSelf: 'center' },
  problem: { paddingBottom: 6, paddingTop: 2, textAlign: 'right' },
});

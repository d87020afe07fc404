import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoardEvent, useEntry, useScoreboard, useUnfinished } from '../../../hooks/useScoreboard.js';
import { TOUCH, colors } from '../../../theme.js';
import { NUMBER_NAMES } from '../../../utils/scoreWords.js';
import { ActionRow, AppText, Badge, QuestionTypeIcon, Row, Stack, Tappable } from '../../base/index.js';
import { AcceptedAnswer } from '../AcceptedAnswer.js';
import { AnswerCells } from '../cells/AnswerCells.js';
import { CellProblem } from '../cells/CellProblem.js';
import { CELL_GAP } from '../cells/cellStyles.js';
import { sheetParts } from '../cells/steps.js';

const ROOM_FOR_WORDS = 140;

function MarkedCells({ team, round, question, parts }) {
  const entry = useEntry({ teamId: team.teamId, round, question });
  return (
    <Row gap={CELL_GAP}>
      <AnswerCells team={team} round={round} question={question} parts={parts} entry={entry} />
    </Row>
  );
}

/** Names the number that a Bet or Cascading answer takes. Once the sheet is begun, it asks for what is lacking. */
function NumberHint({ team, round, question }) {
  const entry = useEntry({ teamId: team.teamId, round, question });
  const isLacking = useUnfinished(team.teamId, round).includes(question);
  const name = NUMBER_NAMES[question.type];
  return (
    <Row gap={4}>
      <QuestionTypeIcon type={question.type} size={15} />
      {isLacking ? (
        <Badge text={entry ? 'Right?' : `${name}?`} />
      ) : (
        <AppText variant="caption" style={styles.hint}>
          {name}
        </AppText>
      )}
    </Row>
  );
}

/** One answer on a team's sheet. */
export const SheetRow = memo(function SheetRow({ number, voided, ...answer }) {
  const { team, question } = answer;
  const board = useScoreboard();
  const parts = sheetParts(useBoardEvent(), question);
  const cells = voided ? <Badge text="Void" tone="neutral" /> : <MarkedCells {...answer} parts={parts} />;
  return (
    <View style={styles.row}>
      <ActionRow least={ROOM_FOR_WORDS} gap={CELL_GAP} actions={cells}>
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
            {!voided && question.type in NUMBER_NAMES && <NumberHint {...answer} />}
          </Stack>
        </Tappable>
      </ActionRow>
      <CellProblem cell={{ part: parts[0], teamId: team.teamId, question }} style={styles.problem} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 0.5, paddingHorizontal: 3, borderBottomWidth: 1, borderBottomColor: colors.border },
  hint: { paddingVertical: 1.5 },
  words: { minHeight: TOUCH, paddingVertical: 3, flexDirection: 'row', alignItems: 'center' },
  number: { minWidth: 24, paddingRight: 4 },
  problem: { paddingBottom: 6, paddingTop: 2, textAlign: 'right' },
});

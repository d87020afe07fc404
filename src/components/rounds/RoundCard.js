import { QUESTION_TYPES } from '@tallyho/rules/questions';
import { StyleSheet } from 'react-native';
import { TOUCH } from '../../theme.js';
import { describeRound, roundName } from '../../utils/eventText.js';
import { AppText, Card, Icon, QuestionTypeIcon, Row, Stack, Tappable } from '../base/index.js';
import { RoundMenu } from './RoundMenu.js';
import { RoundQuestions } from './RoundQuestions.js';
import { RoundTools } from './RoundTools.js';

export function RoundCard({ event, round, edits, editable, repeats, open, onToggle, onFill }) {
  const types = QUESTION_TYPES.filter((type) => round.questions.some((question) => question.type === type));
  const isEditing = open && editable;
  return (
    <Card role="group" aria-label={roundName(round)} style={styles.card}>
      <Row gap={0}>
        <Tappable aria-expanded={open} onPress={onToggle} style={styles.heading}>
          <Stack fill gap={0}>
            <AppText variant="heading">{roundName(round)}</AppText>
            <Row wrap gap={4}>
              <AppText variant="caption" style={styles.caption}>
                {describeRound(event, round)}
              </AppText>
              {!open && types.map((type) => <QuestionTypeIcon key={type} type={type} size={16} />)}
            </Row>
          </Stack>
          {!isEditing && <Icon name={open ? 'chevron-up' : 'chevron-down'} />}
        </Tappable>
        {isEditing && <RoundMenu event={event} round={round} edits={edits} />}
      </Row>
      {open && round.questions.length > 0 && (
        <RoundQuestions event={event} round={round} edits={edits} editable={editable} repeats={repeats} />
      )}
      {isEditing && <RoundTools event={event} round={round} onFill={onFill} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, gap: 6 },
  heading: { flex: 1, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 8 },
  caption: { marginRight: 2 },
});

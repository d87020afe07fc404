import { QUESTION_STATUS_LABELS } from '@tallyho/rules/questions';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import { filingOf, historyOf } from '../../utils/questionText.js';
import { AppText, Badge, QuestionTypeIcon, Row, Stack } from '../base/index.js';

const STATUS_LOOKS = {
  unverified: { tone: 'neutral' },
  verified: { tone: 'good', icon: 'check-decagram' },
  flagged: { tone: 'danger', icon: 'flag' },
};

export const QuestionStatusBadge = ({ status }) => (
  <Badge text={QUESTION_STATUS_LABELS[status]} {...STATUS_LOOKS[status]} />
);

/** A question's type, prompt and answer, over any children. */
export function QuestionHeading({ question, lines, children }) {
  return (
    <Row gap={10} style={styles.heading}>
      <QuestionTypeIcon type={question.type} />
      <Stack fill gap={4}>
        <AppText variant="strong" numberOfLines={lines}>
          {question.prompt}
        </AppText>
        <AppText variant="strong" color={colors.primary} numberOfLines={lines}>
          {question.answer}
        </AppText>
        {children}
      </Stack>
    </Row>
  );
}

/** A question of the bank as lists show it. */
export function QuestionSummary({ question }) {
  return (
    <QuestionHeading question={question} lines={3}>
      <AppText variant="caption" numberOfLines={2}>
        {filingOf(question)}
      </AppText>
      <Row wrap gap={6}>
        <QuestionStatusBadge status={question.status} />
        <AppText variant="caption" style={styles.history}>
          {historyOf(question) || 'Never used'}
        </AppText>
      </Row>
    </QuestionHeading>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  history: { flexShrink: 1 },
});

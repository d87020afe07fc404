import { formatNight } from '@tallyho/rules/dates';
import { QUESTION_STATUS_LABELS } from '@tallyho/rules/questions';
import { countOf } from '@tallyho/rules/text';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import { AppText, Badge, QuestionTypeIcon, Row, Stack } from '../base/index.js';

const STATUS_LOOKS = {
  unverified: { tone: 'neutral' },
  verified: { tone: 'good', icon: 'check-decagram' },
  flagged: { tone: 'danger', icon: 'flag' },
};

export const QuestionStatusBadge = ({ status }) => (
  <Badge text={QUESTION_STATUS_LABELS[status]} {...STATUS_LOOKS[status]} />
);

const whereAndWhen = (use) => `${use.venueName}, ${formatNight(use)}`;

/** A line for each thing that is known of a question's past and future. */
export const historyOf = ({ lastUsed, plannedFor, stats }) =>
  [
    lastUsed && `Last used at ${whereAndWhen(lastUsed)}`,
    stats && `${Math.round((100 * stats.right) / stats.teams)}% of ${countOf(stats.teams, 'team')} got it right`,
    plannedFor && `Planned for ${whereAndWhen(plannedFor)}`,
  ]
    .filter(Boolean)
    .join('\n');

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
  const { category, difficulty, imageKey, tags, status } = question;
  const filing = [category, `Difficulty ${difficulty}`, imageKey && 'Picture', ...tags.map((tag) => `#${tag}`)];
  return (
    <QuestionHeading question={question} lines={3}>
      <AppText variant="caption" numberOfLines={2}>
        {filing.filter(Boolean).join(' · ')}
      </AppText>
      <Row wrap style={styles.standing}>
        <QuestionStatusBadge status={status} />
        <AppText variant="caption" style={styles.history}>
          {historyOf(question) || 'Never used'}
        </AppText>
      </Row>
    </QuestionHeading>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  standing: { rowGap: 4 },
  history: { flexShrink: 1 },
});

import { formatNight } from '@tallyho/rules/dates';
import { TYPE_LABELS } from '@tallyho/rules/questions';
import { colors } from '../../theme.js';
import { alsoAccept, listedLines } from '../../utils/questionText.js';
import { AppText, Notice, QuestionTypeIcon, Row, Stack } from '../base/index.js';
import { QuestionPreview } from '../slides/QuestionPreview.js';

/** All that an event holds of a question. `repeat` is the night on which the venue last heard it. */
export function QuestionDetails({ question, points, repeat }) {
  const { type, alternatives, sourceNote, correction } = question;
  return (
    <Stack gap={6}>
      <Row gap={6}>
        <QuestionTypeIcon type={type} size={18} label={undefined} />
        <Stack fill>
          <AppText variant="caption">
            {TYPE_LABELS[type]} · {question.category} · difficulty {question.difficulty} · {question.status}
          </AppText>
        </Stack>
      </Row>
      {Boolean(question.imageKey) && <QuestionPreview question={question} points={points} />}
      <AppText variant="strong">{question.prompt}</AppText>
      {listedLines(question).map((line) => (
        <AppText key={line}>{line}</AppText>
      ))}
      <AppText variant="heading" color={colors.primary}>
        {question.answer}
      </AppText>
      {alternatives.length > 0 && <AppText variant="caption">{alsoAccept(question)}</AppText>}
      {Boolean(sourceNote) && <AppText variant="caption">Source: {sourceNote}</AppText>}
      <Notice tone="warning" icon="pencil" text={correction} />
      <Notice
        tone="warning"
        icon="history"
        text={repeat && `Asked here on ${formatNight(repeat)}, in ${repeat.title}`}
      />
    </Stack>
  );
}

import { optionLetter } from '@tallyho/rules/questions';
import { AppText, Card, Divider, Stack } from '../base/index.js';
import { QuestionHeading } from '../questions/QuestionSummary.js';

const detailsOf = ({ options, clues, alternatives, category, difficulty, tags }) =>
  [
    options.map((option, place) => `${optionLetter(place)}: ${option}`).join(' · '),
    clues.map((clue, place) => `Clue ${place + 1}: ${clue}`).join(' · '),
    alternatives.length > 0 && `Also accept ${alternatives.join(', ')}`,
    [category, `Difficulty ${difficulty}`, ...tags.map((tag) => `#${tag}`)].join(' · '),
  ].filter(Boolean);

export function FirstQuestionsCard({ questions }) {
  if (questions.length === 0) return null;
  return (
    <Card>
      <AppText variant="heading">The first questions, as they will be saved</AppText>
      {questions.map((question, place) => (
        <Stack key={place}>
          <Divider />
          <QuestionHeading question={question}>
            <AppText variant="caption">{detailsOf(question).join('\n')}</AppText>
          </QuestionHeading>
        </Stack>
      ))}
    </Card>
  );
}

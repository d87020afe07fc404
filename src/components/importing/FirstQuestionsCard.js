import { alsoAccept, filingOf, listedLines } from '../../utils/questionText.js';
import { AppText, Card, CardHeading, Divider, Stack } from '../base/index.js';
import { QuestionHeading } from '../questions/QuestionSummary.js';

const detailsOf = (question) =>
  [listedLines(question).join(' · '), alsoAccept(question), filingOf(question)].filter(Boolean);

export function FirstQuestionsCard({ questions }) {
  if (questions.length === 0) return null;
  return (
    <Card>
      <CardHeading title="The first questions, as they will be saved" />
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

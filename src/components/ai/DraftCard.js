import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme.js';
import { alsoAccept, listedLines } from '../../utils/questionText.js';
import { AppText, Badge, Button, Row, Stack } from '../base/index.js';
import { QuestionHeading } from '../questions/QuestionSummary.js';

const detailsOf = (question) => [alsoAccept(question), ...listedLines(question)].filter(Boolean);

export function DraftCard({ question, kept, busy, onKeep, onEdit, onDiscard }) {
  return (
    <Stack role="group" aria-label={question.prompt} style={[styles.card, kept && styles.kept]}>
      <QuestionHeading question={question}>
        {detailsOf(question).map((line) => (
          <AppText key={line} variant="caption">
            {line}
          </AppText>
        ))}
        {kept && <Badge tone="good" icon="check" text="Kept" />}
      </QuestionHeading>
      {!kept && (
        <Row wrap gap={6}>
          <Button fill variant="quiet" title="Discard" disabled={busy} onPress={onDiscard} />
          <Button fill variant="quiet" title="Edit" disabled={busy} onPress={onEdit} />
          <Button fill title="Keep" disabled={busy} onPress={onKeep} />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, borderRadius: radii.search, borderWidth: 2, borderColor: colors.border },
  kept: { borderColor: colors.primary },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme.js';
import { alsoAccept, listedLines } from '../../utils/questionText.js';
import { AppText, Badge, Button, Row, Stack } from '../base/index.js';
import { QuestionFormModal } from '../questions/QuestionFormModal.js';
import { QuestionHeading } from '../questions/QuestionSummary.js';

const detailsOf = (question) => [alsoAccept(question), ...listedLines(question)].filter(Boolean);

function DraftCard({ question, kept, busy, onKeep, onEdit, onDiscard }) {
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

/** `drafts` is from `useDrafts`. `isShort` says that fewer came than were asked for. */
export function DraftList({ drafts, isShort }) {
  const [editing, setEditing] = useState(null);
  return (
    <>
      <AppText variant="caption">
        AI can be wrong, so the drafts that you keep are saved as unverified.
        {isShort && ' There are fewer than you asked for: repeats and faulty ones are left out.'}
      </AppText>
      {drafts.all.map((draft) => (
        <DraftCard
          key={draft.id}
          question={draft.question}
          kept={draft.kept}
          busy={drafts.busy}
          onKeep={() => drafts.keep([draft])}
          onEdit={() => setEditing(draft)}
          onDiscard={() => drafts.discard(draft.id)}
        />
      ))}
      {editing && (
        <QuestionFormModal
          question={editing.question}
          onSaved={(saved) => drafts.markKept(editing.id, saved)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, borderRadius: radii.search, borderWidth: 2, borderColor: colors.border },
  kept: { borderColor: colors.primary },
});

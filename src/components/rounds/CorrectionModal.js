import { correctionProblems } from '@tallyho/rules/events';
import { useNightActions } from '../../hooks/useNight.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { AppText, FormModal, Stack, TextField } from '../base/index.js';

/** Notes a slip beside a question that can no longer be edited. */
export function CorrectionModal({ eventId, question, onClose }) {
  const { correctQuestion } = useNightActions(eventId);
  const form = useRecordForm({
    initial: { correction: question.correction ?? '' },
    check: correctionProblems,
    save: ({ correction }) => correctQuestion({ questionId: question.id, correction }).then(onClose),
  });
  return (
    <FormModal title="Correct the answer" form={form} onClose={onClose}>
      <Stack gap={2}>
        <AppText variant="strong">{question.prompt}</AppText>
        <AppText variant="caption">{question.answer}</AppText>
      </Stack>
      <TextField
        label="Correction"
        placeholder="Also accept…"
        hint="Shown to markers, on the remote, and to the room with the answer"
        autoFocus
        onSubmit={form.submit}
        {...form.field('correction')}
      />
    </FormModal>
  );
}

import { roundProblems } from '@tallyho/rules/events';
import { formatPoints, parsePoints } from '@tallyho/rules/points';
import { countOf } from '@tallyho/rules/text';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useAddRound, useUpdateRound } from '../../hooks/useRounds.js';
import { FormModal, TextField } from '../base/index.js';

const roundOf = ({ title, pointsPerQuestion }) => ({ title, pointsPerQuestion: parsePoints(pointsPerQuestion) });

/** Edits `round`. Without one it adds a round, and hands its id to `onAdded`. */
export function RoundFormModal({ event, round, onAdded, onClose }) {
  const addRound = useAddRound(event.id);
  const updateRound = useUpdateRound(event.id);
  const form = useRecordForm({
    initial: { title: round?.title ?? '', pointsPerQuestion: formatPoints(round?.pointsPerQuestion ?? '') },
    check: (values) => roundProblems(roundOf(values)),
    async save(values, id) {
      if (round) await updateRound.mutateAsync({ roundId: round.id, ...roundOf(values) });
      else onAdded((await addRound.mutateAsync({ id, ...roundOf(values) })).id);
      onClose();
    },
  });
  return (
    <FormModal title={round ? 'Edit round' : 'New round'} form={form} onClose={onClose}>
      <TextField label="Round title" autoFocus onSubmit={form.submit} {...form.field('title')} />
      <TextField
        label="Points per question"
        hint={`Leave empty for the event's ${countOf(event.defaultPoints, 'point')}`}
        inputMode="decimal"
        onSubmit={form.submit}
        {...form.field('pointsPerQuestion')}
      />
    </FormModal>
  );
}

import { tableProblems } from '@tallyho/rules/events';
import { useSeatTeam } from '../../hooks/useEvents.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { FormModal, TextField } from '../base/index.js';

/** Where one of an event's teams sits. */
export function TableModal({ team, onClose }) {
  const seatTeam = useSeatTeam(team.eventId);
  const form = useRecordForm({
    initial: { tableLabel: team.tableLabel ?? '' },
    check: tableProblems,
    save: ({ tableLabel }) => seatTeam.mutateAsync({ teamId: team.teamId, tableLabel }).then(onClose),
  });
  return (
    <FormModal title={team.name} form={form} onClose={onClose}>
      <TextField
        label="Table label"
        hint="A number, or a place such as Snug"
        autoFocus
        selectTextOnFocus
        onSubmit={form.submit}
        {...form.field('tableLabel')}
      />
    </FormModal>
  );
}

import { teamProblems } from '@tallyho/rules/teams';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useCreateTeam } from '../../hooks/useTeams.js';
import { FormModal, TextField } from '../base/index.js';

export function TeamFormModal({ onClose }) {
  const createTeam = useCreateTeam();
  const form = useRecordForm({
    initial: { name: '', captainNickname: '' },
    check: teamProblems,
    save: (team, id) => createTeam.mutateAsync({ id, ...team }).then(onClose),
  });
  return (
    <FormModal title="New team" form={form} onClose={onClose}>
      <TextField label="Team name" autoFocus onSubmit={form.submit} {...form.field('name')} />
      <TextField label="Captain's nickname" hint="Optional" onSubmit={form.submit} {...form.field('captainNickname')} />
    </FormModal>
  );
}

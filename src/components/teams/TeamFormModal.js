import { similarTeams } from '@tallyho/rules/similarNames';
import { spareColour, teamProblems } from '@tallyho/rules/teams';
import { useToast } from '../../hooks/useOverlays.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useStoredTeams } from '../../hooks/useStored.js';
import { useCreateTeam, useUpdateTeam } from '../../hooks/useTeams.js';
import { FormModal, Notice, TextField } from '../base/index.js';
import { ColourField } from './ColourField.js';
import { TeamRow } from './TeamRow.js';

/** Edits `team`, or makes a new one. `onFound` gets an existing team that the user meant instead. */
export function TeamFormModal({ team, onFound, onClose }) {
  const createTeam = useCreateTeam();
  const updateTeam = useUpdateTeam();
  const toast = useToast();
  const known = useStoredTeams().data?.items ?? [];
  const form = useRecordForm({
    initial: {
      name: team?.name ?? '',
      captainNickname: team?.captainNickname ?? '',
      colour: team?.colour ?? spareColour(known),
    },
    check: teamProblems,
    async save(values, newId) {
      const saved = await (team ? updateTeam : createTeam).mutateAsync({ id: team?.id ?? newId, ...values });
      toast(`${saved.name} saved`);
      onClose();
    },
  });
  const similar = team || form.saving ? [] : similarTeams(form.values.name, known);

  return (
    <FormModal title={team ? 'Edit team' : 'New team'} form={form} onClose={onClose}>
      <TextField label="Team name" autoFocus autoCapitalize="words" onSubmit={form.submit} {...form.field('name')} />
      <Notice tone="warning" text={similar.length > 0 && 'Did you mean a team that you already have?'}>
        {similar.map((other) => (
          <TeamRow key={other.id} team={other} onPress={() => onFound(other)} />
        ))}
      </Notice>
      <TextField
        label="Captain's nickname"
        hint="Optional, and never public"
        onSubmit={form.submit}
        {...form.field('captainNickname')}
      />
      <ColourField label="Colour" {...form.field('colour')} />
    </FormModal>
  );
}

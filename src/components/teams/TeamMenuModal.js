import { useAsk, useAttempt, useToast } from '../../hooks/useOverlays.js';
import { useDeleteTeam, useUpdateTeam } from '../../hooks/useTeams.js';
import { MenuModal } from '../base/index.js';

export function TeamMenuModal({ team, onMerge, onClose }) {
  const ask = useAsk();
  const attempt = useAttempt();
  const toast = useToast();
  const updateTeam = useUpdateTeam();
  const deleteTeam = useDeleteTeam();

  const setArchived = (archived) =>
    attempt(
      () => updateTeam.mutateAsync({ id: team.id, archived }),
      `${team.name} ${archived ? 'archived' : 'restored'}`,
    );

  async function offerOtherWays(message) {
    const archive = { label: 'Archive', value: () => setArchived(true) };
    const merge = { label: 'Merge into another team', value: onMerge, variant: 'quiet' };
    const choices = team.archivedAt ? [merge] : [archive, merge];
    const act = await ask({ title: 'This team has results', icon: 'shield-lock-outline', message, choices });
    if (act) act();
  }

  async function remove() {
    const message = 'It also leaves any event that it is registered for.';
    if (!(await ask({ title: `Delete ${team.name}?`, message, danger: true, confirm: 'Delete' }))) return;
    try {
      await deleteTeam.mutateAsync(team.id);
      toast(`${team.name} deleted`);
    } catch (error) {
      if (error.code === 'team_has_scores') await offerOtherWays(error.message);
      else toast(error.message, { tone: 'danger' });
    }
  }

  const items = [
    {
      icon: 'call-merge',
      label: 'Merge into another team',
      hint: 'For a duplicate. Its results move.',
      onPress: onMerge,
    },
    team.archivedAt
      ? { icon: 'archive-arrow-up-outline', label: 'Restore', onPress: () => setArchived(false) }
      : {
          icon: 'archive-outline',
          label: 'Archive',
          hint: 'Hides it at check-in and keeps its results',
          onPress: () => setArchived(true),
        },
    { icon: 'trash-can-outline', label: 'Delete', danger: true, onPress: remove },
  ];
  return <MenuModal title={team.name} items={items} onClose={onClose} />;
}

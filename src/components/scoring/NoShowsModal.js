import { unmarkedTeams } from '@tallyho/rules/marking';
import { useNight, useNightActions } from '../../hooks/useNight.js';
import { useAttempt, useToast } from '../../hooks/useOverlays.js';
import { ActionRow, AppText, Button, EmptyState, ModalFrame, Row } from '../base/index.js';
import { TeamName } from './TeamName.js';

/** Offers to take the teams with no marks off the night. */
export function NoShowsModal({ eventId, onClose }) {
  const attempt = useAttempt();
  const toast = useToast();
  const { addTeam, removeTeam } = useNightActions(eventId);
  const { event, rankings } = useNight(eventId);
  const unmarked = unmarkedTeams(rankings);

  async function remove({ teamId }) {
    const team = event.teams.find((other) => other.teamId === teamId);
    await removeTeam(team);
    toast(`${team.name} removed from tonight`, { action: { label: 'Undo', onPress: () => addTeam(team) } });
  }

  return (
    <ModalFrame title="No-shows" footer={<Button title="Done" onPress={onClose} />} onClose={onClose}>
      {unmarked.length === 0 ? (
        <EmptyState plain icon="account-check-outline" title="Every team has a mark" />
      ) : (
        <AppText variant="caption">
          These teams have no marks yet. Remove any that did not turn up, or they come last on the TV and earn league
          points.
        </AppText>
      )}
      {unmarked.map((team) => (
        <ActionRow
          key={team.teamId}
          least={130}
          actions={
            <Button
              variant="warning"
              title="Remove"
              label={`Remove ${team.name}`}
              onPress={() => attempt(() => remove(team))}
            />
          }
        >
          <Row>
            <TeamName team={team} />
          </Row>
        </ActionRow>
      ))}
    </ModalFrame>
  );
}

import { isOver } from '@tallyho/rules/eventStates';
import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { useWithdrawTeam } from '../../hooks/useCheckIn.js';
import { Card, CardHeading, EmptyState } from '../base/index.js';
import { CheckInDesk } from './CheckInDesk.js';
import { CheckedInRow } from './CheckedInRow.js';
import { FinalPlaces } from './FinalPlaces.js';
import { TableModal } from './TableModal.js';
import { TeamList } from './TeamList.js';

/** The check-in desk, over the teams that are in, the latest first. A completed event shows their places. */
export function TeamsTab({ event }) {
  const withdraw = useWithdrawTeam(event);
  const [seating, setSeating] = useState(null);
  const editable = event.role === 'owner' && !isOver(event.status);
  if (event.status === 'completed') return <FinalPlaces eventId={event.id} />;
  return (
    <>
      {editable && (
        <Card>
          <CheckInDesk event={event} />
        </Card>
      )}
      {event.teams.length === 0 ? (
        <EmptyState
          icon="account-group"
          title="No teams yet"
          message={editable && 'Type a name and press Enter. A team you know is found, and a new one is created.'}
        />
      ) : (
        <Card>
          <CardHeading title={`${countOf(event.teams.length, 'team')} checked in`} />
          <TeamList>
            {[...event.teams].reverse().map((team) => (
              <CheckedInRow
                key={team.teamId}
                team={team}
                {...(editable && { onSeat: setSeating, onRemove: withdraw })}
              />
            ))}
          </TeamList>
        </Card>
      )}
      {seating && <TableModal team={seating} onClose={() => setSeating(null)} />}
    </>
  );
}

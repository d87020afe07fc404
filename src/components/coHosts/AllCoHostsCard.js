import { EVENT_STATUSES, isOver } from '@tallyho/rules/eventStates';
import { useState } from 'react';
import { useEvents } from '../../hooks/useEvents.js';
import { useSentInvitations } from '../../hooks/useInvitations.js';
import { Button, Notice } from '../base/index.js';
import { CoHostList } from './CoHostList.js';
import { InviteModal } from './InviteModal.js';

const NOT_OVER = { status: EVENT_STATUSES.filter((status) => !isOver(status)) };

/** The co-hosts of all of an organizer's events. */
export function AllCoHostsCard() {
  const invitations = useSentInvitations();
  const events = useEvents(NOT_OVER).data?.items;
  const [inviting, setInviting] = useState(false);
  return (
    <CoHostList withEvents invitations={invitations}>
      {events?.length === 0 ? (
        <Notice tone="info" text="A co-host joins one event. Plan your next night, then invite them." />
      ) : (
        <Button
          variant="quiet"
          icon="email-plus-outline"
          title="Invite a co-host"
          disabled={!events}
          onPress={() => setInviting(true)}
        />
      )}
      {inviting && <InviteModal eventId={events[0]?.id} events={events} onClose={() => setInviting(false)} />}
    </CoHostList>
  );
}

import { useState } from 'react';
import { useEventInvitations } from '../../hooks/useInvitations.js';
import { Button } from '../base/index.js';
import { CoHostList } from './CoHostList.js';
import { InviteModal } from './InviteModal.js';

/** One event's co-hosts. */
export function CoHostsCard({ eventId }) {
  const invitations = useEventInvitations(eventId);
  const [inviting, setInviting] = useState(false);
  return (
    <CoHostList invitations={invitations}>
      <Button variant="quiet" icon="email-plus-outline" title="Invite a co-host" onPress={() => setInviting(true)} />
      {inviting && <InviteModal eventId={eventId} onClose={() => setInviting(false)} />}
    </CoHostList>
  );
}

import { useEvent } from '../../hooks/useNight.js';
import { useToast } from '../../hooks/useOverlays.js';
import { nameTeams } from '../../utils/eventText.js';
import { ModalFrame, QueryState } from '../base/index.js';
import { CheckInDesk } from './CheckInDesk.js';

/** Adds a latecomer without leaving the screen, with or without a network. */
export function CheckInModal({ eventId, onClose }) {
  const toast = useToast();

  function finish(teams) {
    onClose();
    toast(`Checked in ${nameTeams(teams)}`);
  }

  return (
    <ModalFrame title="Add a late team" onClose={onClose}>
      <QueryState plain quiet query={useEvent(eventId)}>
        {(event) => <CheckInDesk event={event} autoFocus onCheckedIn={finish} />}
      </QueryState>
    </ModalFrame>
  );
}

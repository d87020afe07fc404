import { EVENT_STATUSES, canPresent } from '@tallyho/rules/eventStates';
import { useEvents } from './useEvents.js';
import { useReceivedInvitations } from './useInvitations.js';
import { useSession } from './useServices.js';

const PRESENTABLE = { status: EVENT_STATUSES.filter(canPresent) };
const RECENT_NIGHTS = 2;

/** Like a query of the events that this device could pair a display with: coming, co-hosted, and the latest played. */
export function usePresentableEvents() {
  const own = useEvents(PRESENTABLE);
  const invitations = useReceivedInvitations();
  const eventTokens = useSession((session) => session.eventTokens);
  if (!own.data || invitations.isPending) return { ...own, data: undefined };

  const coHosted = (invitations.data?.items ?? [])
    .map((invitation) => invitation.event)
    .filter((event) => eventTokens[event.id] && canPresent(event.status));
  const coming = own.data.items.filter((event) => event.status !== 'completed');
  const played = own.data.items.filter((event) => event.status === 'completed');
  return { ...own, data: [...coHosted, ...coming, ...played.slice(0, RECENT_NIGHTS)] };
}

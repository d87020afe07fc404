import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invitationService } from '../services/invitationService.js';
import { usePagedList } from './usePagedList.js';
import { useService, useServices, useSession } from './useServices.js';

export function useEventInvitations(eventId) {
  const { listForEvent } = useService(invitationService);
  return useQuery({ queryKey: ['invitations', 'event', eventId], queryFn: () => listForEvent(eventId) });
}

export const useSentInvitations = () => usePagedList('invitations', {}, useService(invitationService).listSent);

export const useReceivedInvitations = () =>
  useQuery({ queryKey: ['invitations', 'received'], queryFn: useService(invitationService).listReceived });

export const useInviteCoHost = () => useMutation({ mutationFn: useService(invitationService).invite });

export const useRevokeInvitation = () => useMutation({ mutationFn: useService(invitationService).revoke });

export function useAcceptInvitation() {
  const { session } = useServices();
  const { accept } = useService(invitationService);
  return useMutation({
    mutationFn: (invitation) => accept(invitation).then(({ eventId, token }) => session.setEventToken(eventId, token)),
  });
}

/**
 * Whether this device holds the event's token. For an invitation that was accepted on another device it asks for one
 * by itself, so that a link straight to the event works too.
 */
export function useHoldsEventToken({ id, eventId, accepted }) {
  const holdsToken = useSession((session) => Boolean(session.eventTokens[eventId]));
  const { mutate: accept } = useAcceptInvitation();
  useEffect(() => {
    if (id && accepted && !holdsToken) accept({ id });
  }, [id, accepted, holdsToken, accept]);
  return holdsToken;
}

export function useDeclineInvitation() {
  const { session } = useServices();
  const { decline } = useService(invitationService);
  return useMutation({
    mutationFn: (invitation) => decline(invitation).then(() => session.setEventToken(invitation.eventId, null)),
  });
}

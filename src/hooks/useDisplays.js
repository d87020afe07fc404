import { useMutation, useQuery } from '@tanstack/react-query';
import { pairingService } from '../services/pairingService.js';
import { useService } from './useServices.js';

/** An event's paired displays, read again whenever the number that are `connected` changes. */
export function useDisplays(eventId, connected) {
  const { listDisplays } = useService(pairingService);
  return useQuery({
    queryKey: ['displays', eventId, connected],
    queryFn: () => listDisplays(eventId),
    placeholderData: (previous) => previous,
  });
}

/** Takes `{eventId, code}`. A second try, after an answer that was lost, counts as done. */
export function useClaimDisplay() {
  const { claim } = useService(pairingService);
  return useMutation({
    mutationFn: (pairing) => claim(pairing).catch((error) => error.code === 'already_paired' || Promise.reject(error)),
  });
}

export const useUnpairDisplay = () => useMutation({ mutationFn: useService(pairingService).unpair });

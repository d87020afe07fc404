import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isKept } from '../services/offline/serverCopy.js';
import { pictureQuestions, pictureService } from '../services/pictureService.js';
import { useOfflineAccount } from './useNight.js';
import { useService } from './useServices.js';

const storedKey = (eventId) => ['pictures', 'stored', eventId];

/** Keeps a coming night's pictures on this device, and drops those of past nights. `event` may still be loading. */
export function useKeepPictures(event) {
  const pictures = useService(pictureService);
  const { records } = useOfflineAccount();
  const queryClient = useQueryClient();
  const links = event ? pictureQuestions(event).map((question) => question.imageUrl) : [];
  useQuery({
    queryKey: ['pictures', 'kept', event?.id, isKept(event), links],
    enabled: Boolean(event),
    async queryFn({ signal }) {
      await pictures.keepOnly([event, ...(await records.listEvents())].map(({ id }) => id));
      if (isKept(event)) await pictures.keep(event, signal);
      await queryClient.invalidateQueries({ queryKey: storedKey(event.id) });
      return null;
    },
  });
}

/** The event with each picture's link leading to this device's copy, where it has one. */
export function useWithStoredPictures(event) {
  const { storedUris } = useService(pictureService);
  const { data: uris } = useQuery({ queryKey: storedKey(event.id), queryFn: () => storedUris(event) });
  useKeepPictures(event);
  return useMemo(() => {
    const withCopy = (question) => ({ ...question, imageUrl: uris?.[question.imageKey] ?? question.imageUrl });
    return { ...event, rounds: event.rounds.map((round) => ({ ...round, questions: round.questions.map(withCopy) })) };
  }, [event, uris]);
}

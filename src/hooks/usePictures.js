import { useQuery, useQueryClient } from '@tanstack/react-query';
import { pictureQuestions, pictureService } from '../services/pictureService.js';
import { useService } from './useServices.js';

const storedKey = (eventId) => ['pictures', 'stored', eventId];

/** Keeps a coming night's pictures on this device. `event` may still be loading. */
export function useKeepPictures(event) {
  const pictures = useService(pictureService);
  const queryClient = useQueryClient();
  const links = event ? pictureQuestions(event).map((question) => question.imageUrl) : [];
  useQuery({
    queryKey: ['pictures', 'kept', event?.id, links],
    enabled: event?.status === 'scheduled' || event?.status === 'live',
    async queryFn() {
      await pictures.keep(event);
      await queryClient.invalidateQueries({ queryKey: storedKey(event.id) });
      return null;
    },
  });
}

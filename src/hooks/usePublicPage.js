import { useMutation } from '@tanstack/react-query';
import { openPage } from '../services/device/browser.js';
import { copyText } from '../services/device/clipboard.js';
import { sharingService } from '../services/sharingService.js';
import { useService } from './useServices.js';

/** The public page of a record of `events` or `leagues`, at `url`. */
export function usePublicPage(resource, record, url) {
  const service = useService(sharingService);
  const publish = useMutation({ mutationFn: () => service.publish(resource, record.id) });
  const unpublish = useMutation({ mutationFn: () => service.unpublish(resource, record.id) });

  /** Copies a text that holds the link, and makes sure that the link works. Gives whether it was copied. */
  async function copyAndPublish(text) {
    // Safari lets only the tap itself copy, so the copy cannot wait for the server.
    const [copied] = await Promise.all([copyText(text), record.publishedAt || publish.mutateAsync()]);
    return copied;
  }

  return {
    url,
    published: Boolean(record.publishedAt),
    busy: publish.isPending || unpublish.isPending,
    copyAndPublish,
    publish: publish.mutateAsync,
    unpublish: unpublish.mutateAsync,
    open: () => openPage(url),
  };
}

// Copies of an event's pictures on this device, for presenting and printing with no network.
import { SECOND } from '@tallyho/rules/time';
import { isUnreachable } from './apiClient.js';
import { pictureStore } from './device/pictureStore.js';

/** The questions of an event that have a picture. */
export const pictureQuestions = (event) =>
  event.rounds.flatMap((round) => round.questions).filter((question) => question.imageKey);

async function storedFiles() {
  return (await pictureStore.names()).map((name) => {
    const [eventId, imageKey] = name.split('.');
    return { name, eventId, imageKey };
  });
}

const filesOf = async (event) => (await storedFiles()).filter((file) => file.eventId === event.id);

async function removeFiles(isUnwanted) {
  for (const file of (await storedFiles()).filter(isUnwanted)) await pictureStore.remove(file.name);
}

async function readPicture(response) {
  // A pub Wi-Fi's login page also answers 200.
  const extension = /^image\/(\w+)/.exec(response.headers.get('content-type'))?.[1];
  if (!extension) throw new Error('Not a picture');
  return { extension, bytes: await response.arrayBuffer() };
}

export const pictureService = (api) => ({
  /** Fetches what the device lacks, for as long as the server answers. What fails is tried again next time. */
  async keep(event, signal) {
    const wanted = new Map(pictureQuestions(event).map(({ imageKey, imageUrl }) => [imageKey, imageUrl]));
    await removeFiles((file) => file.eventId === event.id && !wanted.has(file.imageKey));
    for (const file of await filesOf(event)) wanted.delete(file.imageKey);
    // In turn, to leave a weak connection free for marks.
    for (const [imageKey, imageUrl] of wanted) {
      if (signal?.aborted) return;
      try {
        const { extension, bytes } = await api.get(imageUrl, { read: readPicture, signal, timeout: 30 * SECOND });
        await pictureStore.save(`${event.id}.${imageKey}.${extension}`, bytes);
      } catch (error) {
        if (isUnreachable(error)) return;
      }
    }
  },

  keepOnly: (eventIds) => removeFiles((file) => !eventIds.includes(file.eventId)),

  /** `{[imageKey]: uri}` for the event's pictures that are on the device. */
  async storedUris(event) {
    const pairs = (await filesOf(event)).map(async (file) => [file.imageKey, await pictureStore.uriOf(file.name)]);
    return Object.fromEntries(await Promise.all(pairs));
  },
});

/** The next person to sign in must find none of the last one's pictures, even if the app closed while signing out. */
export const forgetPicturesAtSignOut = (session) =>
  session.store.subscribe(({ restored, user }) => {
    // A failure is tried again at the next start.
    if (restored && !user) removeFiles(() => true).catch(() => {});
  });

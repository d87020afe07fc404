import { File } from 'expo-file-system';
import { pictureService } from '../pictureService.js';
import { pictureStore } from './pictureStore.js';

const eventWith = (id, ...imageKeys) => ({
  id,
  rounds: [{ questions: imageKeys.map((imageKey) => ({ imageKey, imageUrl: `/media/${imageKey}` })) }],
});

test('a phone keeps each picture once, as a file, until its night no longer needs it', async () => {
  const get = jest.fn(async (path, { read }) =>
    read({
      headers: new Map([['content-type', path.endsWith('portal') ? 'text/html' : 'image/webp']]),
      arrayBuffer: async () => Uint8Array.of(1, 2, 3).buffer,
    }),
  );
  const pictures = pictureService({ get });

  await pictures.keep(eventWith('tonight', 'portal', 'peak', 'lake', 'peak'));
  const uris = await pictures.storedUris({ id: 'tonight' });
  expect(Object.keys(uris).sort()).toEqual(['lake', 'peak']);
  // iOS takes a local picture with no extension for a PNG.
  expect(uris.peak).toMatch(/^file:.*\.webp$/);
  expect([...(await new File(uris.peak).bytes())]).toEqual([1, 2, 3]);

  await pictures.keep(eventWith('tonight', 'peak'));
  expect(get).toHaveBeenCalledTimes(3);
  expect(await pictureStore.names()).toEqual(['tonight.peak.webp']);

  await pictures.keep(eventWith('next-week', 'peak'));
  await pictures.keepOnly(['next-week']);
  expect(await pictureStore.names()).toEqual(['next-week.peak.webp']);
});

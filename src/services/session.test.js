import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { createSession } from './session.js';

const HOST = { token: 'host-token', user: { id: 'host' } };

async function openWindow() {
  const session = createSession({ storage, tokenStorage: storage, newId: () => 'device' });
  await session.restore();
  return session;
}

let session;

beforeEach(async () => {
  await storage.clear();
  session = await openWindow();
  await session.start(HOST);
});

test("a refused co-host's token ends only that event, and a refused sign-in ends all", async () => {
  await session.setEventToken('night', 'event-token');
  expect((await openWindow()).tokenFor('night')).toBe('event-token');

  await session.dropToken('event-token');
  expect((await openWindow()).tokenFor('night')).toBe(HOST.token);

  await session.dropToken(HOST.token);
  expect(session.store.getState()).toMatchObject({ user: null, lapsed: true });
  expect(await storage.getAllKeys()).toEqual(['tallyho.device']);
});

test("a renewed token keeps a co-host's tokens, and another user's sign-in does not", async () => {
  await session.setEventToken('night', 'event-token');
  await session.start({ ...HOST, token: 'renewed' });
  expect([session.tokenFor(), session.tokenFor('night')]).toEqual(['renewed', 'event-token']);

  await session.start({ token: 'other-token', user: { id: 'other' } });
  expect(session.tokenFor('night')).toBe('other-token');
});

test('a profile that arrives after signing out signs nobody in', async () => {
  await session.end();
  await session.setUser(HOST.user);
  expect(session.store.getState().user).toBeNull();
  expect(await storage.getAllKeys()).toEqual(['tallyho.device']);
});

test('a window whose token is refused takes up the sign-in that another has made since', async () => {
  const other = await openWindow();
  await other.end();
  await other.start({ ...HOST, token: 'newer-token' });

  await session.dropToken(HOST.token);
  expect(session.tokenFor()).toBe('newer-token');
});

test.each([
  ['arrives', async () => ({ ...HOST, token: 'renewed' }), 'renewed'],
  ['is lost', () => Promise.reject(new Error('No answer')), null],
])('windows that are refused during a renewal wait until its answer %s', async (_, answer, token) => {
  const windows = [session, await openWindow()];
  const tokensMeanwhile = [];
  let refusals;
  async function slowCall() {
    refusals = windows.map((each) => each.dropToken(HOST.token));
    await new Promise((resolve) => setTimeout(resolve, 20));
    tokensMeanwhile.push(...windows.map((each) => each.tokenFor()));
    return answer();
  }
  await Promise.allSettled([session.renew(slowCall)]);
  await Promise.all(refusals);

  expect(tokensMeanwhile).toEqual([HOST.token, HOST.token]);
  expect(windows.map((each) => each.tokenFor())).toEqual([token, token]);
});

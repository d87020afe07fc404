import { REFUSED } from '@tallyho/rules/sockets';
import { createDisplayLink } from './displayLink.js';
import { createRealtime } from './realtime.js';
import { scriptedSockets } from './testing/scriptedSockets.js';

jest.useFakeTimers();

const PAIRED = { pairing: { code: 'ACE347', secret: 'secret', eventId: 'night' }, slide: 'before the reload' };
const pass = (milliseconds) => jest.advanceTimersByTimeAsync(milliseconds);

let sockets;
let display;
afterEach(() => display.stop());

async function start(stored, post, getItem = async () => JSON.stringify(stored)) {
  const { WebSocket, opened } = scriptedSockets();
  sockets = opened;
  const realtime = createRealtime({ serverUrl: 'http://localhost', WebSocket });
  const storage = { getItem, setItem: async () => {} };
  display = createDisplayLink({ api: { post }, realtime, platform: { storage } });
  display.start();
  await pass(10);
  return display.store.getState;
}

test('a display ignores a state at or below its seq, except the first of a connection', async () => {
  const shown = await start(PAIRED);
  const slideAfter = (type, seq, slide) => sockets.at(-1).tell({ type, seq, slide }) && shown().slide;
  expect(shown().slide).toBe('before the reload');
  expect(slideAfter('state', 5, 'five')).toBe('five');
  expect(slideAfter('state', 5, 'repeated')).toBe('five');
  expect(slideAfter('state', 4, 'late')).toBe('five');
  expect(slideAfter('slide', 5, 'corrected')).toBe('corrected');

  display.resume();
  await pass(10);
  expect(slideAfter('state', 2, 'restored')).toBe('restored');
});

test('it pings every two seconds, and takes six of silence for a drop, keeping its slide', async () => {
  const shown = await start(PAIRED);
  sockets[0].tell({ type: 'state', seq: 1, slide: 'question' });
  await pass(5900);
  expect([sockets[0].sent, shown().connection]).toEqual([[{ type: 'ping' }, { type: 'ping' }], 'open']);
  await pass(200);
  expect([sockets.length, shown().connection, shown().slide]).toEqual([2, 'offline', 'question']);
});

test('an unpaired display gets a new code, and another when that one lapses', async () => {
  const codes = ['NEW111', 'NEW222'];
  const post = async (path) => (path === '/pairings' ? { code: codes.shift() } : Promise.reject({ status: 404 }));
  const shown = await start(PAIRED, post);
  sockets[0].close();
  sockets[0].emit('close', { code: REFUSED });
  await pass(10);
  expect([shown().pairing, shown().slide]).toEqual([{ code: 'NEW111' }, null]);
  await pass(1000);
  expect([shown().pairing, sockets.length]).toEqual([{ code: 'NEW222' }, 1]);
});

test('a display whose storage cannot be read still gets a code', async () => {
  const shown = await start(
    null,
    async () => ({ code: 'NEW111' }),
    async () => '{"pairing":',
  );
  expect(shown().pairing).toEqual({ code: 'NEW111' });
});

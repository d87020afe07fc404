import { REFUSED } from '@tallyho/rules/sockets';
import { createRealtime } from './realtime.js';
import { createRemoteControl } from './remoteControl.js';
import { scriptedSockets } from './testing/scriptedSockets.js';

jest.useFakeTimers();

const session = { tokenFor: () => 'token', store: { getState: () => ({ deviceId: 'phone' }) } };

let disconnect;
afterEach(() => disconnect());

async function connect() {
  const { WebSocket, opened } = scriptedSockets();
  const onNetworkChange = jest.fn();
  const realtime = createRealtime({ serverUrl: 'http://localhost', WebSocket, session, onNetworkChange });
  const remote = createRemoteControl({ realtime, session }, 'night');
  disconnect = remote.connect();
  await jest.advanceTimersByTimeAsync(10);
  opened[0].tell({ type: 'state', seq: 4, controllerId: 'phone' });
  return { remote, opened, wake: onNetworkChange.mock.calls[0][0] };
}

const seqsOn = (socket) => socket.sent.filter(({ type }) => type === 'command').map(({ seq }) => seq);

test('quick taps are numbered in turn, and a refusal starts the count again from the stored seq', async () => {
  const { remote, opened } = await connect();
  remote.send({ cmd: 'next' });
  remote.send({ cmd: 'next' });
  opened[0].tell({ type: 'state', seq: 5 });
  remote.send({ cmd: 'next' });
  opened[0].tell({ type: 'state', seq: 5, refused: true });
  remote.send({ cmd: 'next' });
  expect(seqsOn(opened[0])).toEqual([5, 6, 7, 6]);
});

test('a tap during a drop is not sent later', async () => {
  const { remote, opened } = await connect();
  opened[0].close();
  opened[0].emit('close', { code: 1006 });
  remote.send({ cmd: 'next' });
  await jest.advanceTimersByTimeAsync(1000);
  expect(opened.map(seqsOn)).toEqual([[], []]);
});

test('a phone that was locked says hello again as it wakes, and a live socket is left alone', async () => {
  const { opened, wake } = await connect();
  wake();
  await jest.advanceTimersByTimeAsync(10);
  expect(opened).toHaveLength(1);

  jest.setSystemTime(Date.now() + 60_000);
  wake();
  await jest.advanceTimersByTimeAsync(10);
  expect(opened[1].sent).toEqual([{ type: 'hello', role: 'remote', token: 'token', deviceId: 'phone' }]);
});

test('a refused remote stays away until the device has a new token', async () => {
  const { opened } = await connect();
  opened[0].close();
  opened[0].emit('close', { code: REFUSED });
  await jest.advanceTimersByTimeAsync(5000);
  expect(opened).toHaveLength(1);

  const tokenFor = jest.spyOn(session, 'tokenFor').mockReturnValue('renewed');
  await jest.advanceTimersByTimeAsync(4000);
  tokenFor.mockRestore();
  expect(opened.map(({ sent }) => sent[0].token)).toEqual(['token', 'renewed']);
});

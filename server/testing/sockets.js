// Real sockets to an event's room, as an outside program would open them.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { HEARTBEAT } from '@tallyho/rules/sockets';
import { SECOND } from '@tallyho/rules/time';
import WebSocket from 'ws';
import { apiCaller } from './client.js';

const PATIENCE = 15 * SECOND;

/**
 * `frames` has every message but the pongs. `next(type, test?)` gives the first such message not yet given, passing
 * over earlier ones of its type. `closed` resolves to the close code.
 */
export async function openSocket(url, query, { heartbeat = true, ...options } = {}) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws/present?${new URLSearchParams(query)}`, options);
  const frames = [];
  const readUpTo = {};
  const send = (message) => socket.send(JSON.stringify(message));
  const closed = new Promise((resolve) => socket.on('close', resolve).on('error', () => {}));
  socket.on('message', (bytes) => {
    const message = JSON.parse(bytes);
    if (message.type !== 'pong') frames.push(message);
  });

  async function next(type, test = () => true, signal = AbortSignal.timeout(PATIENCE)) {
    const index = frames.findIndex((frame, at) => at >= (readUpTo[type] ?? 0) && frame.type === type && test(frame));
    if (index >= 0) {
      readUpTo[type] = index + 1;
      return frames[index];
    }
    await once(socket, 'message', { signal }).catch(() => {
      throw new Error(`No such "${type}" came. The last frames: ${JSON.stringify(frames.slice(-3))}`);
    });
    return next(type, test, signal);
  }

  await once(socket, 'open');
  if (heartbeat) {
    const timer = setInterval(() => send({ type: 'ping' }), HEARTBEAT);
    closed.then(() => clearInterval(timer));
  }
  return { socket, frames, send, next, closed, close: () => (socket.close(), closed) };
}

/** Pairs a new display through `host`, and gives `{id, code, secret}`. */
export async function pairDisplay(host, eventId) {
  const { code, secret } = await apiCaller(host.url).post('/pairings');
  const { id } = await host.post(`/events/${eventId}/displays`, { code });
  return { id, code, secret };
}

/** A paired display's socket, with its `pairing` and its `first` state. */
export async function joinDisplay(host, eventId, { url = host.url, pairing, ...options } = {}) {
  pairing ??= await pairDisplay(host, eventId);
  const display = await openSocket(url, { event: eventId, code: pairing.code }, options);
  return { ...display, pairing, first: await display.next('state') };
}

/** A remote's or scorer's socket. `command(cmd, extra?)` sends the next `seq`, and gives the state that answers it. */
export async function joinStaff(host, eventId, { url = host.url, deviceId = randomUUID(), role, ...options } = {}) {
  const client = await openSocket(url, { event: eventId }, options);
  client.send({ type: 'hello', token: host.token, deviceId, role });

  function command(cmd, extra) {
    const sentAt = client.frames.length;
    const seq = client.frames.findLast((frame) => frame.type === 'state').seq + 1;
    client.send({ type: 'command', cmd, seq, ...extra });
    return client.next(
      'state',
      (state) => client.frames.includes(state, sentAt) && (state.refused || state.seq === seq),
    );
  }

  return { ...client, deviceId, command, first: await client.next('state') };
}

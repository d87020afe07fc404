/**
 * Tells every server process what has changed. Publish after the transaction commits.
 *
 * Bus message:
 * - `{type: 'event_changed', eventId}`: anything that `loadEvent` gives has changed, or the event is gone
 * - `{type: 'scores', eventId, entries?}`: these entries now stand; without `entries`, load them all again
 * - `{type: 'tokens_ended', userId}`: some of this user's tokens no longer work
 * - `{type: 'resync'}`: this process may have missed messages
 */
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Socket } from 'node:net';
import { SECOND } from '@tallyho/rules/time';
import pg from 'pg';
import { DATABASE_PATIENCE, connectionSettings } from './database.js';

const CHANNEL = 'tallyho';
const MAX_NOTIFY_BYTES = 7999;
// pg gives this error no code.
const CONNECT_TIMED_OUT = 'timeout expired';

/**
 * Its connection only ever asks for trifles, so it can tell a database that has gone silent from one that is busy with
 * a long statement. It calls `onSilence` then.
 */
export async function openBus(databaseUrl, { onSilence } = {}) {
  const sender = randomUUID();
  const local = new EventEmitter();
  const outbox = [];
  let sending = Promise.resolve();
  let client;
  let socket;
  let retry;
  let closed = false;
  // Counted in beats and not by the clock, so that a stall of this process is not blamed on the database.
  let silentBeats = 0;
  let isKnownSilent = false;

  // One query at a time, carrying all that was published meanwhile.
  async function sendOutbox() {
    const notifyAll = 'select pg_notify($1, payload) from unnest($2::text[]) as payload';
    // A notice lost with the connection is made up for by the resync that follows reconnecting.
    await client.query(notifyAll, [CHANNEL, outbox.splice(0)]).catch(() => {});
    silentBeats = 0;
  }

  function notify(message) {
    const whole = JSON.stringify({ sender, message });
    const brief = () => JSON.stringify({ sender, message: { type: message.type, eventId: message.eventId } });
    outbox.push(Buffer.byteLength(whole) > MAX_NOTIFY_BYTES ? brief() : whole);
    if (outbox.length === 1) sending = sending.then(sendOutbox);
  }

  function publish(message) {
    local.emit('message', message);
    notify(message);
  }

  function beat() {
    silentBeats += 1;
    if (silentBeats === 1) sending = sending.then(sendOutbox);
    if (silentBeats * SECOND > DATABASE_PATIENCE) reportSilence();
  }

  function reportSilence() {
    silentBeats = 0;
    isKnownSilent = true;
    socket.destroy();
    onSilence?.();
  }

  async function connect() {
    client = new pg.Client({ ...connectionSettings(databaseUrl), stream: () => (socket = new Socket()) });
    client.on('error', () => {});
    client.on('notification', ({ payload }) => {
      const notice = JSON.parse(payload);
      if (notice.sender !== sender) local.emit('message', notice.message);
    });
    client.once('end', () => {
      if (!closed) retry = setTimeout(reconnect, SECOND / 2).unref();
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    isKnownSilent = false;
  }

  function reconnect() {
    sending = connect().then(
      () => publish({ type: 'resync' }),
      // A standby takes the connection and refuses to listen. Ending it leads to the next try.
      (error) => (error.message === CONNECT_TIMED_OUT && !isKnownSilent ? reportSilence() : socket.destroy()),
    );
  }

  await connect();
  const heartbeat = setInterval(beat, SECOND).unref();
  return {
    publish,
    subscribe: (listener) => local.on('message', listener),
    async close() {
      closed = true;
      clearTimeout(retry);
      await sending;
      clearInterval(heartbeat);
      await client.end();
    },
  };
}

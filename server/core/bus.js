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
import { SECOND } from '@tallyho/rules/time';
import pg from 'pg';
import { connectionSettings } from './database.js';

const CHANNEL = 'tallyho';
const MAX_NOTIFY_BYTES = 7999;

export async function openBus(databaseUrl) {
  const sender = randomUUID();
  const local = new EventEmitter();
  const outbox = [];
  let sending = Promise.resolve();
  let client;
  let retry;
  let closed = false;

  // One query at a time, carrying all that was published meanwhile.
  async function sendOutbox() {
    const notifyAll = 'select pg_notify($1, payload) from unnest($2::text[]) as payload';
    // A notice lost with the connection is made up for by the resync that follows reconnecting.
    await client.query(notifyAll, [CHANNEL, outbox.splice(0)]).catch(() => {});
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

  async function connect() {
    client = new pg.Client(connectionSettings(databaseUrl));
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
  }

  function reconnect() {
    sending = connect().then(
      () => publish({ type: 'resync' }),
      () => {},
    );
  }

  await connect();
  return {
    publish,
    subscribe: (listener) => local.on('message', listener),
    async close() {
      closed = true;
      clearTimeout(retry);
      await sending;
      await client.end();
    },
  };
}

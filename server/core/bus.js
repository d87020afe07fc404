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
  let client;
  let retry;
  let closed = false;

  function notify(message) {
    const whole = JSON.stringify({ sender, message });
    const brief = () => JSON.stringify({ sender, message: { type: message.type, eventId: message.eventId } });
    const payload = Buffer.byteLength(whole) > MAX_NOTIFY_BYTES ? brief() : whole;
    // A notice lost with the connection is made up for by the resync that follows reconnecting.
    client.query('select pg_notify($1, $2)', [CHANNEL, payload]).catch(() => {});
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

  const reconnect = () =>
    connect().then(
      () => publish({ type: 'resync' }),
      () => {},
    );

  await connect();
  return {
    publish,
    subscribe: (listener) => local.on('message', listener),
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}

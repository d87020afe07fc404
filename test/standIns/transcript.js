import { EventEmitter, once } from 'node:events';
import { SECOND } from '@tallyho/rules/time';
import { codeSentTo } from '../../server/testing/client.js';
import { createApiClient } from '../../src/services/apiClient.js';
import { createRealtime } from '../../src/services/realtime.js';

const EMAIL = 'host@example.org';
const ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Random, timed or worded anew by each server, so only their types are compared. */
const VARYING = /^(token|secret|code|message|imageUrl|url|publicSlug|resultsVersion|serverTime|(?!starts)\w+At)$/;

const inKeyOrder = (record) => Object.fromEntries(Object.entries(record).sort(([a], [b]) => a.localeCompare(b)));

/**
 * A host signed in to a server, `{serverUrl, fetch, WebSocket, mails}`. `lines` has each answer, and each message waited
 * for, in a form that two servers can agree on: ids are numbered as they first appear.
 */
export async function openTranscript(context, { serverUrl, fetch, WebSocket, mails }) {
  const [lines, calls, ids] = [[], [], new Map()];
  const numbered = (id) => `#${ids.get(id) ?? ids.set(id, ids.size).get(id)}`;

  function comparable(name, value) {
    if (typeof value === 'string') return VARYING.test(name) ? 'a string' : value.replace(ID, numbered);
    return value?.constructor === Object ? inKeyOrder(value) : value;
  }

  const note = (line) => lines.push(JSON.parse(JSON.stringify(line, comparable)));

  async function fetchAndNote(url, request) {
    const response = await fetch(url, request);
    const call = `${request.method} ${new URL(url).pathname}`;
    const body = response.status === 204 ? null : await response.clone().json();
    // The one list that comes in no promised order.
    if (call.endsWith('/scores')) body.items?.sort((a, b) => a.updatedAt.localeCompare(b.updatedAt));
    calls.push(call);
    note({ call, status: response.status, with: body });
    return response;
  }

  const session = { tokenFor: () => session.token, dropToken() {} };
  const host = createApiClient({ serverUrl, fetch: fetchAndNote, session });

  /** `hear(type, matches?)` waits until such a message has come, and `refusal` until the socket is turned away. */
  function join({ id: eventId }, { deviceId, ...pass }) {
    const [messages, news] = [[], new EventEmitter()];
    const device = { ...session, store: { getState: () => ({ deviceId }) } };
    const { send, close } = createRealtime({ serverUrl, WebSocket, session: device }).join({
      eventId,
      ...pass,
      onMessage: (message) => news.emit('message', messages.push(message)),
      onStatus: (status) => news.emit(status),
    });
    context.after(close);

    async function hear(type, matches = () => true) {
      const find = () => messages.find((message) => message.type === type && matches(message));
      while (!find()) await once(news, 'message', { signal: AbortSignal.timeout(15 * SECOND) });
      note(find());
    }

    return { send, hear, refusal: once(news, 'refused') };
  }

  await host.post('/auth/code', { email: EMAIL });
  session.token = (await host.post('/auth/login', { email: EMAIL, code: codeSentTo(mails, EMAIL) })).token;
  return { host, join, lines, calls };
}

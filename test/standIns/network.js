import { SECOND } from '@tallyho/rules/time';

/** Long enough for the app to say that it is sending, and too short for it to count as offline. */
export const SLOW_ANSWER = 3 * SECOND;

const [CONNECTING, OPEN, CLOSED] = [0, 1, 3];
const DROPPED = 1006;

const answerSlowly = (signal) =>
  new Promise((resolve, reject) => {
    setTimeout(resolve, SLOW_ANSWER);
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });

/**
 * The way to the stand-ins, and its switch. `respond(url, request, isRefusing)` gives a Response, and
 * `connect(query, {send, close})` gives `{hear, leave}`. No socket stays open while `offline` or `refusing`.
 */
export function createNetwork(respond, connect) {
  const sockets = new Set();
  let mode = 'online';
  const carriesSockets = () => mode === 'online' || mode === 'slow';

  async function fetch(url, request) {
    if (mode === 'slow') await answerSlowly(request.signal);
    if (mode === 'offline') throw new TypeError('Network request failed');
    return respond(url, request, mode === 'refusing');
  }

  class WebSocket extends EventTarget {
    readyState = CONNECTING;
    #peer = null;

    constructor(url) {
      super();
      queueMicrotask(() => (carriesSockets() ? this.#open(new URL(url).searchParams) : this.close(DROPPED)));
    }

    send(text) {
      queueMicrotask(() => this.readyState === OPEN && this.#peer.hear(JSON.parse(text)));
    }

    close(code) {
      if (this.readyState === CLOSED) return;
      this.readyState = CLOSED;
      sockets.delete(this);
      this.#peer?.leave();
      this.#emit('close', { code });
    }

    #open(query) {
      if (this.readyState === CLOSED) return;
      this.readyState = OPEN;
      sockets.add(this);
      this.#emit('open');
      const send = (message) => this.#emit('message', { data: JSON.stringify(message) });
      this.#peer = connect(query, { send, close: (code) => this.close(code) });
    }

    #emit(type, fields) {
      queueMicrotask(() => this.dispatchEvent(Object.assign(new Event(type), fields)));
    }
  }

  function setNetwork(next) {
    mode = next;
    if (!carriesSockets()) sockets.forEach((socket) => socket.close(DROPPED));
  }

  return { fetch, WebSocket, setNetwork };
}

import { HEARTBEAT, LONGEST_SILENCE, REFUSED } from '@tallyho/rules/sockets';
import { SECOND } from '@tallyho/rules/time';
import ReconnectingWebSocket from 'partysocket/ws';

// partysocket copies each message into a MessageEvent, which React Native does not make global.
globalThis.MessageEvent ??= class extends Event {};

const isRefusal = ({ code }) => code === REFUSED;

/** The sockets of events. They reconnect by themselves, and queue nothing meanwhile. */
export function createRealtime({ serverUrl, WebSocket, session, onNetworkChange }) {
  const address = `${serverUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws/present`;

  /**
   * Joins an event as a `remote`, a `scorer` or, with its pairing `code`, a `display`. `onStatus` hears `connecting`
   * once, `open` just before the first message of each connection, `offline` after a drop, and `refused` when the
   * server will not have it. `send` tells whether the message left.
   */
  function join({ eventId, role, code, onMessage, onStatus }) {
    const query = new URLSearchParams({ event: eventId, ...(code && { code }) });
    const socket = new ReconnectingWebSocket(`${address}?${query}`, null, {
      WebSocket,
      maxEnqueuedMessages: 0,
      // Spread out, so that a restarted server does not get every room back in one instant.
      minReconnectionDelay: (0.2 + 0.3 * Math.random()) * SECOND,
      maxReconnectionDelay: SECOND,
      shouldReconnectOnClose: (closing) => !isRefusal(closing),
    });
    let status;
    let token;
    let heardAt = 0;
    let pingedAt = 0;
    let silence;

    function report(next) {
      if (next === status) return;
      status = next;
      onStatus?.(next);
    }

    const isConnected = () => socket.readyState === socket.OPEN;
    const send = (message) => isConnected() && socket.send(JSON.stringify(message));

    function ping() {
      pingedAt = Date.now();
      send({ type: 'ping' });
    }

    function heard() {
      heardAt = Date.now();
      clearTimeout(silence);
      silence = setTimeout(() => isConnected() && socket.reconnect(), LONGEST_SILENCE);
    }

    socket.onopen = () => {
      heard();
      if (role === 'display') return;
      token = session.tokenFor(eventId);
      send({ type: 'hello', role, token, deviceId: session.store.getState().deviceId });
    };
    socket.onmessage = ({ data }) => {
      heard();
      const message = JSON.parse(data);
      // In a hidden tab the heartbeat's timer runs late, and the server asks after it.
      if (message.type === 'pong') return heardAt - pingedAt > HEARTBEAT && ping();
      report('open');
      onMessage(message);
    };
    socket.onclose = (closing) => report(isRefusal(closing) ? 'refused' : 'offline');

    // A socket that slept with a locked phone still looks open, and waiting out its silence would take seconds.
    function wake() {
      const isLively = isConnected() && Date.now() - heardAt < LONGEST_SILENCE / 2;
      if (!isLively && (status === 'open' || status === 'offline')) socket.reconnect();
    }

    // A change of password ends the old token's sockets, and gives this device a new one.
    const hasNewToken = () => token && (session.tokenFor(eventId) ?? token) !== token;
    const heartbeat = setInterval(
      () => (status === 'refused' && hasNewToken() ? socket.reconnect() : ping()),
      HEARTBEAT,
    );
    const stopWaking = onNetworkChange?.(wake);
    report('connecting');
    return {
      send,
      reconnect: () => socket.reconnect(),
      close() {
        stopWaking?.();
        clearInterval(heartbeat);
        clearTimeout(silence);
        socket.onclose = null;
        socket.close();
      },
    };
  }

  return { join };
}

import { stateInMessage } from '@tallyho/rules/sockets';
import { createStore } from 'zustand/vanilla';

const NONE = [];

/**
 * A remote's side of the socket. `store` holds `{connection, displays, isOffline, inControl, state, slide,
 * unanswered}`, the last being the commands on their way. `displays` is null until the server has counted them, and
 * `isOffline` means that none can be reached.
 */
export function createRemoteControl({ realtime, session }, eventId) {
  const store = createStore(() => ({
    connection: 'connecting',
    displays: null,
    isOffline: false,
    inControl: false,
    state: null,
    slide: null,
    unanswered: NONE,
  }));
  let socket;

  function onMessage(message) {
    if (message.type === 'presence') store.setState({ displays: message.displays, isOffline: message.displays === 0 });
    if (message.type !== 'state' && message.type !== 'slide') return;
    store.setState(({ unanswered }) => ({
      state: stateInMessage(message, Date.now()),
      slide: message.slide,
      inControl: message.controllerId === session.store.getState().deviceId,
      unanswered: message.refused ? NONE : unanswered.filter((command) => command.seq > message.seq),
    }));
  }

  function onStatus(connection) {
    const isDown = connection === 'offline' || connection === 'refused';
    store.setState({ connection, displays: null, unanswered: NONE, ...(isDown && { isOffline: true }) });
  }

  function connect() {
    socket = realtime.join({ eventId, role: 'remote', onMessage, onStatus });
    return socket.close;
  }

  /** Numbers each command after those on their way, so that quick taps all count. */
  function send(command) {
    const { state, unanswered } = store.getState();
    const numbered = { type: 'command', ...command, seq: (unanswered.at(-1) ?? state).seq + 1 };
    if (socket.send(numbered)) store.setState({ unanswered: [...unanswered, numbered] });
  }

  return {
    store,
    connect,
    send,
    takeControl: () => socket.send({ type: 'take_control' }),
    resume: () => socket.reconnect(),
  };
}

import { stateInMessage } from '@tallyho/rules/sockets';
import { createStore } from 'zustand/vanilla';

/**
 * A remote's side of the socket. `store` holds `{connection, displays, isOffline, inControl, state, slide,
 * excused}`, the last being the missing sheets that the host has shown standings without. `displays` is null until the
 * server has counted them, and `isOffline` means that none can be reached.
 */
export function createRemoteControl({ realtime, session }, eventId) {
  const store = createStore(() => ({
    connection: 'connecting',
    displays: null,
    isOffline: false,
    inControl: false,
    state: null,
    slide: null,
    excused: [],
  }));
  let socket;
  let unanswered = [];

  function onMessage(message) {
    if (message.type === 'presence') store.setState({ displays: message.displays, isOffline: message.displays === 0 });
    if (message.type !== 'state' && message.type !== 'slide') return;
    unanswered = message.refused ? [] : unanswered.filter((command) => command.seq > message.seq);
    store.setState({
      state: stateInMessage(message, Date.now()),
      slide: message.slide,
      inControl: message.controllerId === session.store.getState().deviceId,
    });
  }

  function onStatus(connection) {
    const isDown = connection === 'offline' || connection === 'refused';
    unanswered = [];
    store.setState({ connection, displays: null, ...(isDown && { isOffline: true }) });
  }

  function connect() {
    socket = realtime.join({ eventId, role: 'remote', onMessage, onStatus });
    return socket.close;
  }

  /** Numbers each command after those on their way, so that quick taps all count. */
  function send(command) {
    const { state } = store.getState();
    const numbered = { type: 'command', ...command, seq: (unanswered.at(-1) ?? state).seq + 1 };
    if (socket.send(numbered)) unanswered.push(numbered);
  }

  return {
    store,
    connect,
    send,
    /** The commands on their way. */
    unanswered: () => unanswered,
    excuse: (missing) => store.setState(({ excused }) => ({ excused: [...excused, ...missing] })),
    takeControl: () => socket.send({ type: 'take_control' }),
    resume: () => socket.reconnect(),
  };
}

import { canPresent } from '@tallyho/rules/eventStates';
import { SECOND } from '@tallyho/rules/time';
import { createStore } from 'zustand/vanilla';

const POLL_EVERY = 3 * SECOND;
const NOBODY = [];
const NOWHERE = { roundId: null, teamId: null };

/** Keeps a night up to date over one socket while any screen follows it. `store` holds the other `scorers`. */
export function createScorerLink({ realtime, connection }, eventId, { copy, view, restored, refresh }) {
  const store = createStore(() => ({ scorers: NOBODY }));
  let followers = 0;
  let stop;
  let socket = null;
  let isInStep = false;
  let isConnected = false;
  let viewing = NOWHERE;

  // A failure shows as `online` or as the night's `refusal`, and the poll tries again.
  const quietly = (work) =>
    work.then(
      () => {},
      () => (isInStep = false),
    );

  function refreshQuietly() {
    isInStep = isConnected;
    return quietly(refresh());
  }

  const sayViewing = () => socket?.send({ type: 'viewing', ...viewing });

  function onMessage(message) {
    if (message.type === 'scorers') store.setState({ scorers: message.items });
    if (message.type === 'event_changed') quietly(copy.fetchEvent());
    if (message.type === 'scores') quietly(message.revision ? copy.receive(message) : copy.catchUp());
  }

  function onStatus(status) {
    isConnected = status === 'open';
    if (isConnected) sayViewing();
    else store.setState({ scorers: NOBODY });
    if (status !== 'connecting') refreshQuietly();
  }

  function fitSocket() {
    const { event } = view.store.getState();
    if (followers > 0 && event && canPresent(event.status)) {
      socket ??= realtime.join({ eventId, role: 'scorer', onMessage, onStatus });
    } else if (socket) {
      socket.close();
      socket = null;
      isConnected = isInStep = false;
      store.setState({ scorers: NOBODY });
    }
  }

  /** Some networks let requests through and no sockets. */
  const poll = () => socket && !isInStep && connection.store.getState().online && refreshQuietly();

  function start() {
    const timer = setInterval(poll, POLL_EVERY);
    const unsubscribe = view.store.subscribe(fitSocket);
    quietly(restored.then(copy.catchUp));
    stop = () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  function follow() {
    if (++followers === 1) start();
    fitSocket();
    return () => {
      if (--followers === 0) stop();
      fitSocket();
    };
  }

  function setViewing(place = NOWHERE) {
    viewing = place;
    sayViewing();
  }

  return { store, follow, setViewing, isFollowed: () => followers > 0 };
}

import { stateInMessage } from '@tallyho/rules/sockets';
import { SECOND } from '@tallyho/rules/time';
import { createStore } from 'zustand/vanilla';
import { pairingService } from './pairingService.js';

const STORAGE_KEY = 'tallyho.display';
const POLL_EVERY = SECOND;

const UNPAIRED = { pairing: null, slide: null, countdown: null, connection: 'connecting', error: null };

/**
 * A display's side of the night: it gets a code, waits to be claimed, and then follows its event. `store` holds
 * `{pairing, slide, countdown, connection, error}`, where `pairing` is `{code, secret, eventId?, event?}`.
 */
export function createDisplayLink({ api, realtime, platform: { storage } }) {
  const pairings = pairingService(api);
  const store = createStore(() => UNPAIRED);
  /** What the display is doing now: `{close, reconnect?}`. */
  let activity = null;

  function change(changes) {
    store.setState(changes);
    const { pairing, slide } = store.getState();
    // Without storage the show goes on, and only a reload needs pairing again.
    storage.setItem(STORAGE_KEY, JSON.stringify({ pairing, slide })).catch(() => {});
  }

  function follow({ eventId, code }) {
    let appliedSeq;
    activity = realtime.join({
      eventId,
      code,
      role: 'display',
      onStatus(connection) {
        if (connection === 'refused') return startAfresh();
        appliedSeq = -1;
        store.setState({ connection });
      },
      onMessage(message) {
        if (message.type === 'state' ? message.seq <= appliedSeq : message.type !== 'slide') return;
        appliedSeq = message.seq;
        change({ slide: message.slide, countdown: stateInMessage(message, Date.now()).countdown });
      },
    });
  }

  /** The pairing as it now stands, or a new one in place of one that has lapsed. */
  async function renewed(pairing) {
    if (!pairing) return pairings.start();
    try {
      return { ...pairing, ...(await pairings.poll(pairing.secret)) };
    } catch (error) {
      if (error.status === 404) return pairings.start();
      throw error;
    }
  }

  async function awaitClaim(restoring) {
    let timer;
    let isWaiting = true;
    activity = {
      close() {
        isWaiting = false;
        clearTimeout(timer);
      },
    };

    async function poll() {
      const outcome = await renewed(store.getState().pairing).then(
        (pairing) => ({ pairing, error: null }),
        (error) => ({ error }),
      );
      if (!isWaiting) return;
      change(outcome);
      if (outcome.pairing?.eventId) follow(outcome.pairing);
      else timer = setTimeout(poll, POLL_EVERY);
    }

    const restored = await restoring;
    if (!isWaiting) return;
    change({ ...UNPAIRED, ...restored });
    if (restored?.pairing?.eventId) follow(restored.pairing);
    else poll();
  }

  function startAfresh() {
    const { pairing } = store.getState();
    // A pairing that the server never hears the end of lapses by itself.
    if (pairing) pairings.end(pairing.secret).catch(() => {});
    activity.close();
    awaitClaim(null);
  }

  return {
    store,
    start: () =>
      awaitClaim(
        storage
          .getItem(STORAGE_KEY)
          .then(JSON.parse)
          .catch(() => null),
      ),
    stop: () => activity.close(),
    resume: () => activity.reconnect?.(),
    reset: startAfresh,
  };
}

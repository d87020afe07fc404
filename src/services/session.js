import { SECOND } from '@tallyho/rules/time';
import { createStore } from 'zustand/vanilla';
import { PATIENCE } from './apiClient.js';

const USER_KEY = 'tallyho.user';
const DEVICE_KEY = 'tallyho.device';
const CO_HOSTED_KEY = 'tallyho.coHosted';
const TOKEN_KEY = 'tallyho.token';
const RENEWAL_KEY = 'tallyho.renewalBeganAt';
const eventTokenKey = (eventId) => `${TOKEN_KEY}.${eventId}`;

const SIGNED_OUT = { user: null, token: null, eventTokens: {}, lapsed: false };

/**
 * Who is signed in on this device, known without a network.
 * `store` holds `{restored, deviceId, user, token, eventTokens, lapsed}`. `eventTokens` are co-host tokens by event id,
 * and `lapsed` says that it was the server, not the user, that ended the last sign-in.
 */
export function createSession({ storage, tokenStorage, newId, onStorageChange }) {
  const store = createStore(() => ({ restored: false, deviceId: null, ...SIGNED_OUT }));

  async function restore() {
    const deviceId = (await storage.getItem(DEVICE_KEY)) ?? newId();
    const token = await tokenStorage.getItem(TOKEN_KEY);
    const user = token && JSON.parse(await storage.getItem(USER_KEY));
    const eventTokens = {};
    for (const eventId of JSON.parse(await storage.getItem(CO_HOSTED_KEY)) ?? []) {
      eventTokens[eventId] = await tokenStorage.getItem(eventTokenKey(eventId));
    }
    store.setState({ restored: true, deviceId, user, token: user && token, eventTokens });
    await storage.setItem(DEVICE_KEY, deviceId);
  }

  /** Signs in. A new token for the same user, as after a change of password, keeps their co-host tokens. */
  async function start({ token, user }) {
    await tokenStorage.setItem(TOKEN_KEY, token);
    await storage.setItem(USER_KEY, JSON.stringify(user));
    store.setState((before) => ({ ...(before.user?.id !== user.id && SIGNED_OUT), token, user }));
  }

  /** Takes up the sign-in that `call` answers with. The old token stops working before that answer arrives. */
  async function renew(call) {
    await storage.setItem(RENEWAL_KEY, String(Date.now()));
    try {
      await start(await call());
    } finally {
      await storage.removeItem(RENEWAL_KEY);
    }
  }

  async function waitForRenewal() {
    const isUnderWay = async () => Math.abs(Date.now() - (await storage.getItem(RENEWAL_KEY))) < PATIENCE;
    while (await isUnderWay()) await new Promise((resolve) => setTimeout(resolve, SECOND / 10));
  }

  /** An answer that arrives after signing out must not sign the user in again. */
  async function setUser(user) {
    if (user.id !== store.getState().user?.id) return;
    store.setState({ user });
    await storage.setItem(USER_KEY, JSON.stringify(user));
  }

  /** Keeps a co-host's token for an event, or forgets it when given null. */
  async function setEventToken(eventId, token) {
    const { [eventId]: replaced, ...others } = store.getState().eventTokens;
    const eventTokens = token ? { ...others, [eventId]: token } : others;
    store.setState({ eventTokens });
    if (token) await tokenStorage.setItem(eventTokenKey(eventId), token);
    else await tokenStorage.removeItem(eventTokenKey(eventId));
    await storage.setItem(CO_HOSTED_KEY, JSON.stringify(Object.keys(eventTokens)));
  }

  async function end({ lapsed = false } = {}) {
    const tokenKeys = [TOKEN_KEY, ...Object.keys(store.getState().eventTokens).map(eventTokenKey)];
    store.setState({ ...SIGNED_OUT, lapsed });
    await Promise.all(tokenKeys.map((key) => tokenStorage.removeItem(key)));
    await storage.multiRemove([USER_KEY, CO_HOSTED_KEY]);
  }

  /** Forgets a token that the server no longer takes. A co-host's ends only that event, not the sign-in. */
  async function dropToken(refused) {
    const { token, eventTokens } = store.getState();
    if (refused === token) {
      await waitForRenewal();
      // Another window may have signed in since, and its token is not this one's to remove.
      const stored = await tokenStorage.getItem(TOKEN_KEY);
      if (refused !== store.getState().token) return;
      return stored && stored !== refused ? restore() : end({ lapsed: true });
    }
    const eventId = Object.keys(eventTokens).find((id) => eventTokens[id] === refused);
    if (eventId) await setEventToken(eventId, null);
  }

  const tokenFor = (eventId) => store.getState().eventTokens[eventId] ?? store.getState().token;

  // Signing out in one window must not leave the records on show in another.
  onStorageChange?.((key) => (key === USER_KEY || key === CO_HOSTED_KEY) && restore());

  return { store, restore, start, renew, setUser, setEventToken, end, dropToken, tokenFor };
}

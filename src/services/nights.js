import { openAccount } from './offline/account.js';
import { clearOtherRecords, removeKeys } from './offline/storedRecords.js';
import { queuePrefix } from './scoreQueue.js';

/** Opens the queue and the stored nights of whoever signs in. Signing out clears the nights and keeps the queue. */
export function createNights({ session, ...services }) {
  const { storage } = services.platform;
  let account = null;

  session.store.subscribe(({ restored, user, deviceId, eventTokens }, before) => {
    if (restored === before.restored && user?.id === before.user?.id) {
      // A co-host who accepts again can send what was blocked.
      if (user && eventTokens !== before.eventTokens) account.flushAll();
      return;
    }
    account?.close();
    clearOtherRecords(storage, user?.id);
    if (user) account = openAccount(services, { userId: user.id, deviceId });
  });

  return {
    /** Still the last one's, closed, while its screens leave after a sign-out. */
    account: () => account,
    forgetAccount: (userId) => removeKeys(storage, (key) => key.startsWith(queuePrefix(userId))),
  };
}

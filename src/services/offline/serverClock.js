import { pack, unpack } from './formats.js';

const KEY = 'tallyho.clockOffset';

/** The server's time as nearly as this device knows it, after a restart too. */
export function createServerClock({ storage, now = Date.now }) {
  let offset = 0;

  /** Makes a call whose answer has a `serverTime`, and moves the offset no further than that answer proves. */
  async function learnFrom(call) {
    const sentAt = now();
    const answer = await call();
    const serverTime = Date.parse(answer.serverTime);
    const proven = Math.max(serverTime - now(), Math.min(offset, serverTime - sentAt));
    if (proven !== offset) {
      offset = proven;
      // With storage full, the next answer teaches it again.
      storage.setItem(KEY, pack(offset)).catch(() => {});
    }
    return answer;
  }

  return {
    learnFrom,
    now: () => now() + offset,
    async restore() {
      [offset] = unpack(await storage.getItem(KEY)) ?? [0];
    },
  };
}

// The app's real services under Node, over a Map in place of AsyncStorage.
import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import { createServices } from '../../src/services/index.js';

/** Writes a key at a time, as browsers do. `beforeWrite(key, text)` may throw, or never resolve. Null text removes. */
export function storageOn(disk, beforeWrite = () => {}) {
  async function multiSet(pairs) {
    for (const [key, text] of pairs) {
      const waiting = beforeWrite(key, text);
      if (waiting instanceof Promise) await waiting;
      if (text === null) disk.delete(key);
      else disk.set(key, text);
    }
  }
  return {
    multiSet,
    setItem: (key, text) => multiSet([[key, text]]),
    removeItem: (key) => multiSet([[key, null]]),
    multiRemove: (keys) => multiSet(keys.map((key) => [key, null])),
    getItem: async (key) => disk.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
    getAllKeys: async () => [...disk.keys()].sort(),
  };
}

/** Starts the services as the app does, with whoever was signed in on that storage. */
export async function startApp(platform) {
  const services = createServices({ fetch, WebSocket, newId: randomUUID, tokenStorage: platform.storage, ...platform });
  await services.session.restore();
  return services;
}

export const queuedKeys = (disk) => [...disk.keys()].filter((key) => key.startsWith('tallyho.queue.'));

// SIMULATED_NIGHTS says how many nights to play, and FIRST_NIGHT which seed to start from.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulateNight, startWorld } from '../support/simulation/simulateNight.js';

const NIGHTS = Number(process.env.SIMULATED_NIGHTS ?? 10);
const FIRST = Number(process.env.FIRST_NIGHT ?? 1);
const seeds = (length) => Array.from({ length }, (_, index) => FIRST + index);
const world = await startWorld();

for (const seed of seeds(NIGHTS)) test(`no mark goes astray on night ${seed}`, () => simulateNight(world, seed));

const SABOTAGE = {
  'is cleared whole after a flush': ({ storage }, phone) => ({
    storage: {
      ...storage,
      multiRemove(keys) {
        const { queue } = phone.services.nights.account();
        return queue.waiting().length > keys.length ? queue.remove(queue.waiting()) : storage.multiRemove(keys);
      },
    },
  }),
  'drops answered edits without storing the night': ({ storage }) => ({
    storage: { ...storage, multiSet: (pairs) => storage.multiSet(pairs.filter(([key]) => !key.includes('.entries.'))) },
  }),
  'trusts the phone’s clock': ({ fetch, now }) => ({
    async fetch(...request) {
      const response = await fetch(...request);
      return {
        ...response,
        json: async () => ({ ...(await response.json()), serverTime: new Date(now()).toISOString() }),
      };
    },
  }),
};

for (const [fault, sabotage] of Object.entries(SABOTAGE)) {
  test(`the simulation catches a queue that ${fault}`, async () => {
    const playAll = async () => {
      for (const seed of seeds(10)) await simulateNight(world, seed, sabotage);
    };
    await assert.rejects(playAll, { name: 'AssertionError', message: /^Mark/ });
  });
}

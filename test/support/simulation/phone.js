import { DAY } from '@tallyho/rules/time';
import { startApp, storageOn } from '../device.js';

const forever = () => new Promise(() => {});

/** A scorer's phone: a wrong clock, a signal that comes and goes, and an app that can be killed between two writes. */
export function createPhone({ chance, network, world, sabotage }, eventId) {
  const wrongness = () => chance.below(2 * DAY) - DAY;
  const phone = { disk: new Map(), offline: false, clockError: wrongness(), clockWasChanged: false };
  let life;

  async function start() {
    const own = (life = { writesLeft: Infinity, timers: [] });
    const fetch = network.fetchFor(phone);
    const platform = {
      serverUrl: world.url,
      fetch: (...request) => (own.writesLeft < 0 ? Promise.reject(new Error('Killed')) : fetch(...request)),
      storage: storageOn(phone.disk, () => --own.writesLeft < 0 && forever()),
      later: (work, delay) => own.timers.push({ work, due: world.time + delay }),
      newId: chance.uuid,
      now: () => world.time + phone.clockError,
    };
    phone.services = await startApp({ ...platform, ...sabotage?.(platform, phone) });
  }

  function runTimers() {
    const due = life.timers.filter((timer) => timer.due <= world.time);
    life.timers = life.timers.filter((timer) => !due.includes(timer));
    due.forEach(({ work }) => work());
  }

  function stop() {
    life.writesLeft = -1;
    phone.services.nights.account().close();
  }

  return Object.assign(phone, {
    start,
    stop,
    runTimers,
    night: () => phone.services.nights.account().night(eventId),
    refresh: () =>
      void phone
        .night()
        .refresh()
        .catch(() => {}),
    isDead: () => life.writesLeft < 0,
    /** The write that a tap begins with is taken to finish: no app can outrun its own end. */
    canTap: () => life.writesLeft > 0,
    dieSoon: () => (life.writesLeft = chance.below(5)),
    changeClock: () => Object.assign(phone, { clockError: wrongness(), clockWasChanged: true }),
    async restart() {
      stop();
      await start();
      await phone.night().restored;
    },
  });
}

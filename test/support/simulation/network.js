import { setImmediate as everyoneWaits } from 'node:timers/promises';

/** Holds every request, answer and socket message until `step` delivers it, in any order, or loses or repeats it. */
export function createNetwork(chance) {
  const underWay = [];

  const send = (deliver, lose = () => {}) => underWay.push({ deliver, lose });

  const fetchFor =
    (device) =>
    (url, { signal, ...options }) =>
      new Promise((resolve, reject) => {
        const lose = () => reject(new TypeError('Network request failed'));
        if (device.offline) return lose();
        send(async () => {
          const response = await fetch(url, options);
          const body = response.status === 204 ? null : await response.json();
          if (response.status >= 500) throw new Error(`${url} answered ${response.status}`);
          send(() => resolve({ ok: response.ok, status: response.status, json: async () => body }), lose);
        }, lose);
      });

  async function step({ reliable }) {
    if (underWay.length === 0) return;
    const [packet] = underWay.splice(chance.below(underWay.length), 1);
    const fate = reliable ? 'arrives' : chance.pick(['arrives', 'arrives', 'arrives', 'lost', 'late', 'repeated']);
    if (fate === 'lost' || fate === 'late') packet.lose();
    else await packet.deliver();
    if (fate === 'late' || fate === 'repeated') send(packet.deliver);
    await everyoneWaits();
  }

  /** Delivers everything, and all that follows from it. Gives the result of `work`, which may have been waiting. */
  async function drain(work) {
    await everyoneWaits();
    while (underWay.length > 0) await step({ reliable: true });
    return work;
  }

  return { send, fetchFor, step, drain };
}

// Finding things on the Scoring screen, and the two counted ways to enter a round.
import { expect } from '@playwright/test';
import { addCoHost } from '../../server/testing/coHosts.js';
import { signedInAs } from './chromium.js';
import { button, field } from './journey.js';

export const BET = {
  type: 'bet',
  prompt: 'What is the longest bone in the body?',
  answer: 'Femur',
  alternatives: ['Thigh bone'],
};
export const CASCADING = {
  type: 'cascading',
  prompt: 'Which element is this?',
  answer: 'Mercury',
  clues: ['Its number is 80', 'It made hatters ill', 'It is a liquid metal', 'A planet shares its name'],
};

export const scoringPath = (event, view, round = 1) => `/app/events/${event.id}/scoring?round=${round}&view=${view}`;

export const numberedTeams = (count) => Array.from({ length: count }, (_, index) => `Team ${index + 1}`);

/** `part` is `points`, `wager`, `clue`, `right` or `wrong`. Without it, the question's tick. */
export const cell = (page, team, number, part) =>
  field(page, [team, `question ${number}`, part].filter(Boolean).join(', '));

export const totalCell = (page, team) => field(page, `${team}, round total`);

export const key = (page, name) => button(page.getByRole('group', { name: 'Keypad' }), name);

export async function tapKeys(page, ...names) {
  for (const name of names) await key(page, name).tap();
}

/** Waits for the rankings on show to read, row by row, like "2 Alpha on the last round Down 1 place 8". */
export function expectRankings(page, rows) {
  const wordsOf = (nodes) =>
    nodes.map((node) =>
      [...node.children].map((part) => part.ariaLabel ?? part.innerText.replace(/\s+/g, ' ')).join(' '),
    );
  const shownRows = page.getByRole('region', { name: 'Rankings' }).getByRole('button');
  return expect.poll(() => shownRows.evaluateAll(wordsOf)).toEqual(rows);
}

/** Waits for the server to hold these totals, such as `{Alpha: 6}`. */
export function expectSavedTotals(host, event, totals) {
  const saved = async () => (await host.get(`/events/${event.id}/rankings`)).items.map((row) => [row.name, row.total]);
  return expect.poll(async () => Object.fromEntries(await saved())).toMatchObject(totals);
}

/** How many times the page itself saw a finger or a key go down during `work`. */
async function countTaps(page, work) {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    for (const type of ['pointerdown', 'keydown']) addEventListener(type, () => (seen.taps += 1), true);
    return seen;
  });
  await work();
  return counter.evaluate(({ taps }) => taps);
}

/** Enters a total from 0 to 10 for every team, on the Totals view. Gives the taps that it took. */
export async function enterTotals(page, host, event) {
  const totals = event.teams.map(({ name }, place) => [name, (place * 7) % 11]);
  const taps = await countTaps(page, () => tapKeys(page, ...totals.map(([, total]) => String(total))));
  await expectSavedTotals(host, event, Object.fromEntries(totals));
  return taps;
}

/** Marks the open sheet of ten the short way, with its first `rightCount` answers right. Gives the taps that it took. */
export function markSheet(page, team, rightCount) {
  const mostlyRight = rightCount >= 5;
  const numbers = Array.from({ length: 10 }, (_, index) => index + 1);
  return countTaps(page, async () => {
    await button(page, mostlyRight ? 'All right' : 'All wrong').tap();
    for (const number of mostlyRight ? numbers.slice(rightCount) : numbers.slice(0, rightCount)) {
      await cell(page, team, number).tap();
    }
  });
}

/** Makes `friend` a co-host. Gives the `invitation`, and options for a browser context on which it was accepted. */
export async function coHostDevice(host, friend, event) {
  const { token, invitation } = await addCoHost(host, friend, event.id);
  const device = signedInAs(friend);
  device.storageState.origins[0].localStorage.push(
    { name: `tallyho.token.${event.id}`, value: token },
    { name: 'tallyho.coHosted', value: JSON.stringify([event.id]) },
  );
  return { invitation, device };
}

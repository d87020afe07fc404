import { buildDeck } from '@tallyho/rules/deck';
import { planNight, sendEdits, sums, totalEdit } from '../../server/testing/nights.js';
import { LAPTOP, TV, button, expect, expectAccessible, shown, test } from '../support/journey.js';
import { cell, expectSavedTotals } from '../support/scoring.js';
import { pairPage, slideOn, uploadPicture } from '../support/slides.js';

const storedPictures = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some(({ name }) => name === 'tallyho-pictures')) return null;
    const database = await result(indexedDB.open('tallyho-pictures'));
    return result(database.transaction('pictures').objectStore('pictures').count());
  });

async function planPictureNight(host) {
  const questions = [
    { prompt: 'Name this mountain', answer: 'Ben Nevis', imageKey: await uploadPicture(host) },
    { type: 'multipleChoice', prompt: 'Which is a noble gas?', options: ['Nitrogen', 'Argon'], answer: 'Argon' },
  ];
  return planNight(host, { rounds: [{ title: 'Science', questions }] });
}

test('a night is finished on a laptop with no network, scoring in a second window', async ({ host, open }) => {
  const event = await planPictureNight(host);
  const tv = await pairPage(await open('/tv', { on: TV }), host, event.id);
  const laptop = await open('/health', { as: host, on: LAPTOP });
  // The Wi-Fi drops once, just as the app starts to make its offline copy.
  let drops = 0;
  await laptop.context().route('**/printService-*.js', (route) => ((drops += 1), route.abort()), { times: 1 });
  await laptop.goto(`/app/events/${event.id}/remote`);
  await button(laptop, 'Next').click();
  await expect(slideOn(tv)).toContainText('2 questions');
  await expect.poll(() => storedPictures(laptop)).toBe(1);
  await laptop.evaluate(() => navigator.serviceWorker.ready);
  expect(drops).toBe(1);

  await laptop.context().setOffline(true);
  await laptop.goto(`/app/events/${event.id}/present`);
  const slide = slideOn(laptop);
  async function press(key, text) {
    await laptop.keyboard.press(key);
    await expect(slide).toContainText(text);
  }

  await test.step('it picks up at the last slide, and keys drive it', async () => {
    await expect(slide).toContainText('2 questions');
    await press('ArrowRight', 'Name this mountain');
    await expect(slide.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 1200);
    await expect(slide).not.toContainText('Ben Nevis');
    await press('r', 'Ben Nevis');
    await press('PageDown', 'Which is a noble gas?');
    await press('PageUp', 'Name this mountain');
    await laptop.keyboard.press('b');
    await expect(laptop.getByRole('img', { name: 'Blank screen' })).toBeVisible();
    await press('b', 'Name this mountain');
    await press('Space', 'Which is a noble gas?');
    await press('Space', 'Hand in your sheets');
    await press('ArrowDown', 'Ben Nevis');
    await press('ArrowRight', 'Argon');
    await expectAccessible(laptop);
  });

  await test.step('the room sees the list of slides too, so it has no question or answer', async () => {
    await laptop.mouse.move(600, 690);
    await button(laptop, 'More').click();
    await button(laptop, 'Jump to slide').click();
    await expect(laptop.getByRole('dialog')).toContainText(/Question 2.*Answer 2/);
    await expect(laptop.getByRole('dialog')).not.toContainText(/mountain|noble|Nevis|Argon/);
    await button(laptop, 'Close').click();
  });

  await laptop.mouse.move(600, 700);
  await button(laptop, 'More').click();
  const [scoring] = await Promise.all([
    laptop.waitForEvent('popup'),
    button(laptop, 'Score in a second window').click(),
  ]);
  await cell(scoring, 'Bravo', 1).click();
  await cell(scoring, 'Bravo', 2).click();

  await test.step('the standings wait for the missing sheet', async () => {
    await laptop.keyboard.press('PageDown');
    await expect(laptop.getByText('Science: Alpha', { exact: true })).toBeVisible();
    await expect(slide).not.toContainText('Standings');
    await cell(scoring, 'Alpha', 1).click();
    await expect(slide.getByRole('listitem')).toHaveText([/^1.*Bravo2$/, /^2.*Alpha1$/]);
  });

  await press('Space', 'Final standings');
  await press('Space', 'In second place');
  await laptop.reload();
  await expect(slide).toContainText('In second place');
  await expect(slide).not.toContainText('Bravo');

  await laptop.context().setOffline(false);
  await expectSavedTotals(host, event, { Bravo: 2, Alpha: 1 });
  await button(laptop, 'Hand back to the TV').click();
  await expect(slideOn(tv)).toContainText('In second place');
  await button(laptop, 'Next').click();
  await expect(slideOn(tv)).toContainText(/Tonight's winners.*Bravo/);
});

test("a presenting device asks about a late team's first sheet once", async ({ host, open }) => {
  const rounds = ['Science', 'Music', 'Film'].map((title) => ({ title, questions: sums(1) }));
  const event = await planNight(host, { rounds });
  const fivePoints = (team, round) => totalEdit(event, team, round, 5);
  await sendEdits(host, event, [fivePoints('Alpha', 0), fivePoints('Alpha', 1), fivePoints('Bravo', 1)]);
  const laptop = await open(`/app/events/${event.id}/present`, { as: host, on: LAPTOP });
  await expect(slideOn(laptop)).toContainText('2 teams checked in');
  const [first, second] = buildDeck(event).flatMap(({ kind }, index) => (kind === 'standings' ? index : []));

  for (let step = 0; step < first; step += 1) await laptop.keyboard.press('ArrowRight');
  await expect(shown(laptop, 'Science: Bravo')).toBeVisible();
  await button(laptop, 'Show anyway').click();
  await expect(slideOn(laptop)).toContainText(/Alpha.*5/);
  for (let step = first; step < second; step += 1) await laptop.keyboard.press('ArrowRight');
  await expect(slideOn(laptop)).toContainText(/Alpha.*10/);
});

test('taps drive a phone, and signing out leaves no picture on it', async ({ host, open }) => {
  const event = await planPictureNight(host);
  const phone = await open(`/app/events/${event.id}/present`, { as: host, viewport: { width: 844, height: 390 } });
  const slide = slideOn(phone);
  await expect(slide).toContainText('2 teams checked in');
  await phone.touchscreen.tap(600, 120);
  await phone.touchscreen.tap(600, 120);
  await expect(slide).toContainText('Name this mountain');
  await phone.touchscreen.tap(60, 120);
  await expect(slide).toContainText('2 questions');

  await button(phone, 'Show the controls').tap();
  await button(phone, 'More').tap();
  await button(phone, 'Jump to slide').tap();
  await phone.getByRole('button', { name: 'Hand in' }).tap();
  await expect(slide).toContainText('Hand in your sheets');

  await phone.setViewportSize({ width: 390, height: 844 });
  await button(phone, 'Show standings').tap();
  await expect(shown(phone, 'Science: Alpha and Bravo')).toBeVisible();
  await button(phone, 'Show anyway').tap();
  await expect(slide).toContainText('All to play for');

  await button(phone, 'Stop presenting').tap();
  await expect(shown(phone, 'The next screen may show the answers')).toBeVisible();
  await button(phone, 'Stop').tap();
  await expect(slide).toHaveCount(0);

  await expect.poll(() => storedPictures(phone)).toBe(1);
  await host.post('/auth/logout');
  await phone.goto('/app/');
  await expect.poll(() => storedPictures(phone)).toBe(0);
});

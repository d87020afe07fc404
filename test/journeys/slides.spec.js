import { buildDeck, stepKey } from '@tallyho/rules/deck';
import { advance, planNight } from '../../server/testing/nights.js';
import { joinStaff } from '../../server/testing/sockets.js';
import { planAwkwardNight } from '../support/awkwardNight.js';
import { TV, button, expect, expectAccessible, shown, test } from '../support/journey.js';
import { misplacedText, pairPage, slideOn, uploadPicture } from '../support/slides.js';

const SCREENS = [
  { width: 1280, height: 720 },
  { width: 1920, height: 1080 },
  { width: 3840, height: 2160 },
  { width: 1024, height: 768 },
];

/** Notes any text that is too big for its box at a moment when the browser could paint it. */
function watchForUnfittedText() {
  window.unfitted = [];
  new MutationObserver(() => {
    for (const box of document.querySelectorAll('[data-testid=fit]')) {
      const { offsetHeight, style } = box.firstChild;
      const height = Math.floor(offsetHeight * new DOMMatrix(style.transform).d);
      if (height > box.offsetHeight) window.unfitted.push(box.textContent.slice(0, 40));
    }
  }).observe(document.body, { subtree: true, childList: true, characterData: true, attributes: true });
}

test('the worst content fits every kind of slide on every screen, from its first frame', async ({ host, open }) => {
  test.slow();
  const { id } = await planAwkwardNight(host);
  await advance(host, id, 'completed');
  await host.post(`/events/${id}/publish`);
  const deck = buildDeck(await host.get(`/events/${id}`));
  const tvs = await Promise.all(
    SCREENS.map(async (viewport) =>
      pairPage(await open('/tv', { on: TV, viewport, reducedMotion: 'reduce' }), host, id),
    ),
  );
  await Promise.all(tvs.map((tv) => tv.evaluate(watchForUnfittedText)));
  const remote = await joinStaff(host, id);

  const kinds = new Set();
  for (const [slideIndex, step] of deck.entries()) {
    const { slide } = await remote.command('jump', { slideIndex });
    kinds.add(slide.kind);
    // The countdown takes room from the heading.
    const isTimed = ['wager', 'handIn', 'league'].includes(step.kind);
    if (isTimed) await remote.command('countdown', { seconds: 3600 });
    const check = async (tv) => {
      await tv.getByTestId(stepKey(step)).waitFor();
      if (isTimed) await tv.getByRole('timer').waitFor();
      const text = await slideOn(tv).textContent();
      for (const { name } of slide.rows ?? []) expect(text).toContain(name);
      for (const words of [slide.prompt ?? '', ...(slide.options ?? [])]) {
        expect(text).toContain(words.replaceAll('\n', ' / '));
      }
      expect(await misplacedText(tv), `${step.kind} ${slideIndex} at ${tv.viewportSize().width}`).toEqual([]);
    };
    await Promise.all(tvs.map(check));
  }

  expect(kinds.size).toBe(12);
  for (const tv of tvs) expect(await tv.evaluate(() => window.unfitted)).toEqual([]);
  await expect(tvs[0].getByLabel('QR code for the results').locator('svg')).toBeVisible();

  await remote.command('jump', { slideIndex: 2 });
  await tvs[3].setViewportSize({ width: 1024, height: 430 });
  await expect.poll(async () => (await slideOn(tvs[3]).boundingBox()).height).toBeCloseTo(430);
  expect(await misplacedText(tvs[3])).toEqual([]);
  await remote.close();
});

/** Chromium without a screen grants no wake lock, so the requests are counted in its place. */
function recordWakeLocksAndTransitions() {
  Object.assign(window, { wakeLocks: 0, transitions: [] });
  navigator.wakeLock.request = async () => ((window.wakeLocks += 1), {});
  addEventListener('animationstart', ({ target }) => {
    if (target.closest('[data-testid=slide]')) window.transitions.push(getComputedStyle(target).animationDuration);
  });
}

test('a display behaves like a television', async ({ host, open }) => {
  const question = { prompt: 'Name this mountain', answer: 'Ben Nevis', imageKey: await uploadPicture(host) };
  const event = await planNight(host, { rounds: [{ title: 'Pictures', questions: [question] }] });
  const tv = await open('/health', { on: TV, permissions: ['clipboard-read', 'clipboard-write'] });
  await tv.addInitScript(recordWakeLocksAndTransitions);
  await tv.goto('/tv');

  const code = await tv.getByTestId('pairing-code').textContent();
  await button(tv, `Copy the pairing code, ${code}`).click();
  await expect(shown(tv, 'Code copied')).toBeVisible();
  expect(await tv.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await expectAccessible(tv);

  await test.step('it stays awake, also after its tab was hidden', async () => {
    expect(await tv.evaluate(() => window.wakeLocks)).toBe(1);
    await tv.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    expect(await tv.evaluate(() => window.wakeLocks)).toBe(2);
  });

  await test.step('one click goes full screen, and the pointer hides', async () => {
    await pairPage(tv, host, event.id);
    await slideOn(tv).click();
    await tv.waitForFunction(() => document.fullscreenElement);
    await expect(tv.getByRole('toolbar')).toContainText('Paired with Thursday Quiz at The Anchor');
    await expect(slideOn(tv)).toHaveCSS('cursor', 'default');
    await host.post(`/events/${event.id}/teams`, { teamId: (await host.post('/teams', { name: 'Charlie' })).id });
    await expect(slideOn(tv)).toContainText('Charlie');
    await expectAccessible(tv);
    await expect(slideOn(tv)).toHaveCSS('cursor', 'none');
    await expect(tv.getByRole('toolbar')).toHaveCSS('opacity', '0');
  });

  const remote = await joinStaff(host, event.id);
  await test.step('each slide fades in briefly, also after one of its own kind', async () => {
    const deck = buildDeck(await host.get(`/events/${event.id}`));
    for (const slideIndex of [deck.length - 3, deck.length - 2, 1]) {
      await tv.evaluate(() => (window.transitions = []));
      await remote.command('jump', { slideIndex });
      await expect.poll(() => tv.evaluate(() => window.transitions)).toEqual(['0.1s']);
    }
  });
  await remote.command('countdown', { seconds: 1 });
  await expect(tv.getByRole('timer')).toHaveText("Time's up");

  await test.step('with reduced motion nothing moves, and a picture that failed comes by itself', async () => {
    await tv.emulateMedia({ reducedMotion: 'reduce' });
    await tv.evaluate(() => new Promise(requestAnimationFrame).then(() => (window.transitions = [])));
    await tv.route('**/media/**', (route) => route.abort());
    await remote.command('next');
    await expect(shown(tv, 'Waiting for the picture')).toBeVisible();
    await tv.unrouteAll();
    await expect(slideOn(tv).locator('img')).toHaveJSProperty('naturalWidth', 1200);
    await expect(shown(tv, 'Waiting for the picture')).toBeHidden();
    expect(await tv.evaluate(() => window.transitions)).toEqual([]);
  });

  await remote.command('standings');
  await expect(tv.getByRole('listitem')).toHaveCount(3);
  await expectAccessible(tv);
  await remote.close();
});

// Every screen, its main modals and the public pages: by keyboard, on small screens and with large text.
import { readFileSync } from 'node:fs';
import { brokenWords, cutOff, missedByKeyboard, reloadWithLargeText } from '../support/access.js';
import { PHONE, test as journey, expect, expectAccessible, shown } from '../support/journey.js';
import { pairPage } from '../support/slides.js';
import { STOPS, prepareTour } from '../support/tour.js';

const WINDOWS = { 'on a small phone': { width: 320, height: 568 }, 'at 200% zoom': { width: 640, height: 400 } };

const test = journey.extend({
  tour: [async ({ server }, provide) => provide(await prepareTour(await server.signIn())), { scope: 'worker' }],
});

function goWithinApp(address) {
  history.pushState({}, '', address);
  dispatchEvent(new PopStateEvent('popstate'));
}

async function resize(page, size) {
  await page.setViewportSize(size);
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

async function expectFit(scope, how) {
  await expect.poll(() => cutOff(scope), `Cut off ${how}`).toEqual([]);
  await expect.poll(() => brokenWords(scope), `Broken in mid-word ${how}`).toEqual([]);
}

const expectLargeTextToFit = (scope) => expectFit(scope, 'with large text');

async function expectUsable(scope) {
  const page = scope.page();
  await expectAccessible(page);
  expect(await missedByKeyboard(scope), 'Missed by the keyboard').toEqual([]);
  for (const [how, size] of Object.entries(WINDOWS)) {
    await resize(page, size);
    await expectFit(scope, how);
  }
  await resize(page, PHONE.viewport);
}

async function inModal(page, [first, ...choices], check) {
  const opener = await page.getByRole('button', { name: first }).first().elementHandle();
  const modal = page.getByRole('dialog').last();
  await opener.press('Enter');
  for (const name of choices) await modal.getByRole('button', { name }).press('Enter');
  await expect(modal).toBeVisible();
  await expect(modal.getByLabel('Loading')).toHaveCount(0);
  await check(modal);
  await page.keyboard.press('Escape');
  await expect(modal).toBeHidden();
  // A change of layout may have replaced the opener meanwhile.
  const hasLostFocus = () => opener.evaluate((node) => node.isConnected && node !== document.activeElement);
  await expect.poll(hasLostFocus, 'The focus returns to the opener').toBe(false);
}

test('the tour leaves out no screen', () => {
  const navigation = readFileSync(new URL('../../src/navigation.js', import.meta.url), 'utf8');
  const screens = [...navigation.matchAll(/screens\/(\w+)Screen\.js/g)].map(([, name]) => name);
  expect(new Set(STOPS.map(({ screen }) => screen))).toEqual(new Set(screens));
});

for (const { screen, part, path, shows, signedOut, enter, displayOf, modals = [] } of STOPS) {
  test(`${screen}${part ? ` (${part})` : ''} keeps its address, and anyone can use it`, async ({ tour, open }) => {
    const address = `/app/${path(tour)}`;
    const device = { serviceWorkers: 'block', reducedMotion: 'reduce' };
    if (displayOf) await pairPage(await open('/tv', device), tour.host, displayOf(tour).id);
    const page = await open(address, { as: signedOut ? undefined : tour.host, ...device });

    async function expectScreen() {
      await enter?.(page);
      await expect(shown(page, shows).first()).toBeVisible();
      await expect(page).toHaveURL(({ pathname, search }) => [pathname + search, `${pathname}/`].includes(address));
    }

    async function expectEverywhere(check) {
      await check(page.locator('body'));
      for (const names of modals) await test.step(names.join(' → '), () => inModal(page, names, check));
    }

    await expectScreen();
    await page.evaluate(goWithinApp, screen === 'Display' ? '/app/sign-in' : '/app/tv');
    await expect(shown(page, shows)).toHaveCount(0);
    await page.goBack();
    await expectScreen();
    await expectEverywhere(expectUsable);

    await reloadWithLargeText(page);
    await expectScreen();
    await expectEverywhere(expectLargeTextToFit);
  });
}

test("the browser's font size enlarges text and fields", async ({ open }) => {
  const page = await open('/app/sign-in', { serviceWorkers: 'block' });
  await reloadWithLargeText(page);
  await expect(shown(page, 'Get a code')).toHaveCSS('font-size', '28px');
  await expect(page.getByRole('textbox')).toHaveCSS('font-size', '32px');
});

test('anyone can use the public pages', async ({ tour, open }) => {
  for (const address of tour.publicPages) {
    const page = await open(address);
    await expect(shown(page, 'Corner Table').first()).toBeVisible();
    await expectUsable(page.locator('body'));
    await reloadWithLargeText(page);
    await expectLargeTextToFit(page.locator('body'));
  }
});

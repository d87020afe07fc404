import { cp, mkdtemp, readFile, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeServiceWorker } from '../../scripts/serviceWorker.js';
import { webApp } from '../../server/core/webApp.js';
import { startServer } from '../../server/start.js';
import { planNight } from '../../server/testing/nights.js';
import { button, expect, shown, test as journey } from '../support/journey.js';

/** Turns a build into the next one: every script gets a new address, and none of the old ones answers any more. */
async function deploy(folder) {
  const [before, after] = ['static/js/web', 'static/js/next'];
  await rename(`${folder}/_expo/${before}`, `${folder}/_expo/${after}`);
  const scripts = (await readdir(`${folder}/_expo/${after}`)).map((name) => `${folder}/_expo/${after}/${name}`);
  for (const file of [`${folder}/index.html`, ...scripts]) {
    await writeFile(file, (await readFile(file, 'utf8')).replaceAll(before, after));
  }
  await writeServiceWorker(folder);
}

const newScripts = (page) => page.locator('script[src*="/next/"]');

const newBuildWaits = (page) => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));

/** A request that meets the old worker as it stops starts it again, and Chromium never stops one that a test watches. */
async function whileWorkersIdleOut(page, check) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('ServiceWorker.enable');
  const isPutOff = async () => (await page.evaluate(() => window.askedToSwitch)) && newBuildWaits(page);
  await expect(async () => {
    if (await isPutOff()) await devTools.send('ServiceWorker.stopAllWorkers');
    await check();
  }).toPass({ timeout: 20_000, intervals: [1000] });
}

/** Notes when the page asks for the switch. If `isLate`, the worker hears of it only on `window.switchNow()`. */
function watchSwitch(isLate) {
  const { postMessage } = ServiceWorker.prototype;
  ServiceWorker.prototype.postMessage = function (message) {
    window.askedToSwitch = true;
    window.switchNow = () => postMessage.call(this, message);
    if (!isLate) window.switchNow();
  };
}

const test = journey.extend({
  /** `{page, app, folder}`: a window that has a copy of the build installed, from a server of its own. */
  installed: async ({ server, host, open }, provide) => {
    await planNight(host, { status: 'draft' });
    const folder = await mkdtemp(path.join(tmpdir(), 'tallyho-build-'));
    await cp('dist', folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    const address = { databaseUrl: server.settings.DATABASE_URL, host: '127.0.0.1', port: 0, publicUrl: server.url };
    const { app } = await startServer({ ...address, web: webApp(folder) });
    const page = await open('/app/teams', { as: { ...host, url: app.listeningOrigin }, serviceWorkers: 'allow' });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await provide({ page, app, folder });
    await app.close();
    await rm(folder, { recursive: true });
  },
});

test('a second load fetches no script, and a deploy breaks no open window', async ({ installed }) => {
  const { page, app, folder } = installed;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  const scriptsServed = [];
  app.server.on('request', ({ url }) => url.includes('/_expo/') && scriptsServed.push(url));
  await page.goto('/');
  await expect(button(page, 'New event')).toBeVisible();
  expect(scriptsServed).toEqual([]);

  await deploy(folder);
  const secondWindow = await page.context().newPage();
  await secondWindow.addInitScript(watchSwitch, false);
  await secondWindow.goto('/app/teams');
  await expect.poll(() => newBuildWaits(page)).toBe(true);
  // The script that drags rows is fetched only now.
  await shown(page, 'Thursday Quiz').click();
  await expect(page.getByLabel('Drag to reorder').first()).toBeVisible();
  await expect(newScripts(page)).toHaveCount(0);

  await page.close();
  await secondWindow.evaluate(() => location.reload());
  await whileWorkersIdleOut(secondWindow, async () => expect(await newScripts(secondWindow).count()).not.toBe(0));
  await app.close();
  await secondWindow.goto('/app/teams');
  await expect(shown(secondWindow, "Can't reach the server")).toBeVisible();
});

test('a new build that takes over late does not reload a window that is in use by then', async ({ installed }) => {
  const { page, folder } = installed;
  await deploy(folder);
  await page.addInitScript(watchSwitch, true);
  await page.goto('/app/');
  await page.waitForFunction(() => window.askedToSwitch);
  await page.keyboard.press('Tab');

  await page.evaluate(() => window.switchNow());
  await whileWorkersIdleOut(page, async () => expect(await newBuildWaits(page)).toBe(false));
  await page.waitForFunction(() => navigator.serviceWorker.controller.state === 'activated');
  await shown(page, 'Thursday Quiz').click();
  await expect(page.getByLabel('Drag to reorder').first()).toBeVisible();
  await expect(newScripts(page)).toHaveCount(0);
});

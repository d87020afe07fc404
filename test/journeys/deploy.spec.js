import { cp, mkdtemp, readFile, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeServiceWorker } from '../../scripts/serviceWorker.js';
import { webApp } from '../../server/core/webApp.js';
import { startServer } from '../../server/start.js';
import { planNight } from '../../server/testing/nights.js';
import { button, expect, shown, test } from '../support/journey.js';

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

test('a second load fetches no script, and a deploy breaks no open window', async ({ server, host, open }) => {
  await planNight(host, { status: 'draft' });
  const folder = await mkdtemp(path.join(tmpdir(), 'tallyho-build-'));
  await cp('dist', folder, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const address = { databaseUrl: server.settings.DATABASE_URL, host: '127.0.0.1', port: 0, publicUrl: server.url };
  const { app } = await startServer({ ...address, web: webApp(folder) });
  const scriptsServed = [];
  app.server.on('request', ({ url }) => url.includes('/_expo/') && scriptsServed.push(url));

  try {
    const page = await open('/app/teams', { as: { ...host, url: app.listeningOrigin }, serviceWorkers: 'allow' });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Network.clearBrowserCache');
    scriptsServed.length = 0;
    await page.goto('/');
    await expect(button(page, 'New event')).toBeVisible();
    expect(scriptsServed).toEqual([]);

    await deploy(folder);
    const secondWindow = await page.context().newPage();
    await secondWindow.goto('/app/teams');
    const newBuildWaits = () => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
    await expect.poll(newBuildWaits).toBe(true);
    // The script that drags rows is fetched only now.
    await shown(page, 'Thursday Quiz').click();
    await expect(page.getByLabel('Drag to reorder').first()).toBeVisible();
    await expect(newScripts(page)).toHaveCount(0);

    await page.close();
    await secondWindow.evaluate(() => location.reload());
    // Chromium may first let the old worker fall idle, which takes it 30 seconds.
    await expect(newScripts(secondWindow)).not.toHaveCount(0, { timeout: 45_000 });
    await app.close();
    await secondWindow.goto('/app/teams');
    await expect(shown(secondWindow, "Can't reach the server")).toBeVisible();
  } finally {
    await app.close();
    await rm(folder, { recursive: true });
  }
});

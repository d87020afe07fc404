import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { PHONE, signedInAs } from './chromium.js';
import { startProductionServer } from './productionServer.js';

export { expect };
export { LAPTOP, PHONE, TV } from './chromium.js';

// Chromium itself reports each refused or failed request, which journeys bring about on purpose.
const NETWORK_REPORT = /^(Failed to load resource|WebSocket connection to|An unknown error .* fetching the script)/;

function watchForFaults(context, faults) {
  context.on('weberror', (error) => faults.push(error.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_REPORT.test(message.text())) faults.push(message.text());
  });
  context.on('request', (request) => {
    if (/^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url())) faults.push(`Contacted ${request.url()}`);
  });
}

export const test = base.extend({
  /** The production server, shared by a worker's journeys. One that stops a server starts its own. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startProductionServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** An API caller, signed in to a new account. */
  host: async ({ server }, provide) => provide(await server.signIn()),

  /**
   * `open(path, {as, on, ...contextOptions})` gives a page on a new device, a phone unless `on` says otherwise. The
   * journey fails if any page throws, logs an error or contacts another origin.
   */
  open: async ({ browser, server }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async (path, { as, on = PHONE, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: (as ?? server).url,
        ...on,
        ...(as && signedInAs(as)),
        ...options,
      });
      contexts.push(context);
      watchForFaults(context, faults);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });

/** Text on the screen in front. The screens under it stay in the page, hidden. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

export async function chooseFromMore(page, name) {
  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function expectAccessible(page) {
  // The default mode opens a second page, which only frames from other origins need.
  const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();
  const { violations } = await axe.analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`))).toEqual([]);
}

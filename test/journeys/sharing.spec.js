import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { advance, answerEdit, planNight, playNight, sendEdits } from '../../server/testing/nights.js';
import { LAPTOP, button, expect, expectAccessible, field, shown, test } from '../support/journey.js';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
const MEDALS = { gold: [255, 179, 0], silver: [203, 213, 225], bronze: [224, 163, 112] };

const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());
const graphicOf = (page, winner) => page.getByRole('img', { name: `Results graphic. ${winner} won` }).first();
const unfurlImageOf = (page) => page.locator('meta[property="og:image"]');

async function downloadFrom(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Decodes an image: its size, and the medals whose colour fills enough of it to be a step of the podium. */
async function inspect(bytes) {
  const { data, info } = await sharp(bytes).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  function shareOf(colour) {
    let count = 0;
    for (let at = 0; at < data.length; at += 3)
      count += colour.every((value, channel) => Math.abs(data[at + channel] - value) < 8);
    return count / (info.width * info.height);
  }
  return {
    size: [info.width, info.height],
    steps: Object.keys(MEDALS).filter((medal) => shareOf(MEDALS[medal]) > 0.012),
  };
}

test('acceptance 11: sharing gives a podium image, a description and a public link', async ({ host, open }) => {
  const title = 'Quiz / <b>Night</b> of the Very Long Winter Evenings by the Fire';
  const event = await planNight(host, {
    title,
    teams: ['<script>', '=1+1', '"; DROP', 'Ale 🍺'],
  });
  const rightAnswers = { '<script>': [0, 1, 2], '=1+1': [0, 1], '"; DROP': [0] };
  await sendEdits(
    host,
    event,
    Object.entries(rightAnswers).flatMap(([team, right]) => right.map((index) => answerEdit(event, team, 0, index))),
  );
  await advance(host, event.id, 'completed');

  const page = await open(`/app/events/${event.id}`, { as: host, ...CLIPBOARD, deviceScaleFactor: 3 });
  await button(page, 'Share results').click();
  await expect(field(page, 'Description')).toHaveValue(/<script> won .* with 3 points, 1 point ahead of =1\+1\./);
  await expect(graphicOf(page, '<script>')).toBeAttached();
  await expect(shown(page, 'Not published')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Description').fill('What a night!');
  const square = await downloadFrom(page, button(page, 'Share'));
  await expect(shown(page, 'Results published. Description copied')).toBeVisible();
  expect(square.name).toMatch(/^Quiz-b-Night-b-[\w-]+-\d{4}-\d\d-\d\d-square\.jpg$/);
  expect(await inspect(square.bytes)).toEqual({ size: [1080, 1080], steps: ['gold', 'silver', 'bronze'] });
  const post = await clipboardOf(page);
  await button(page, 'Copy public link').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  const link = await clipboardOf(page);
  expect(post).toBe(`What a night!\n\nFull results: ${link}`);

  await page.getByRole('tab', { name: 'Story' }).click();
  const story = await downloadFrom(page, button(page, 'Share'));
  expect(await inspect(story.bytes)).toEqual({ size: [1080, 1920], steps: ['gold', 'silver', 'bronze'] });
  const keptDescriptions = async () =>
    (await host.get(`/events/${event.id}/share-assets`)).items.map((asset) => asset.description);
  await expect.poll(keptDescriptions).toEqual(['What a night!', 'What a night!']);

  const viewer = await open(link, { viewport: { width: 320, height: 640 } });
  await expect(viewer.getByRole('heading', { level: 1 })).toHaveText(title);
  await expect(viewer.getByRole('region', { name: 'Podium' }).getByRole('paragraph')).toHaveText(
    Object.keys(rightAnswers),
  );
  expect(await viewer.evaluate(() => [document.scripts.length, document.documentElement.scrollWidth])).toEqual([
    0, 320,
  ]);
  const unfurled = await unfurlImageOf(viewer).getAttribute('content');
  expect((await inspect(await (await viewer.request.get(unfurled)).body())).size).toEqual([1080, 1080]);
  await expectAccessible(viewer);

  await page.reload();
  await expect(field(page, 'Description')).toHaveValue('What a night!');
  await expect(shown(page, /\d of 4 right/)).toHaveText(['1 of 4 right · 25%', '3 of 4 right · 75%']);
  const scores = await downloadFrom(page, page.getByRole('button', { name: 'Export scores' }));
  expect(String(scores.bytes)).toContain(`2,"'=1+1",2,2,`);

  await button(page, 'Unpublish').click();
  await button(page.getByRole('dialog'), 'Unpublish').click();
  await expect(shown(page, 'Not published')).toBeVisible();
  await viewer.reload();
  await expect(shown(viewer, 'Results not available')).toBeVisible();
  expect((await viewer.request.get(unfurled)).status()).toBe(404);
});

test("the host's own description outlives a change of the results, with a warning", async ({ host, open }) => {
  const event = await playNight(host, { Alpha: 2, Bravo: 1 });
  const page = await open(`/app/events/${event.id}/share`, { as: host });
  await field(page, 'Description').fill('The raffle raised £120.');
  const kept = async () => (await host.get(`/events/${event.id}/results`)).ownWords?.description;
  await expect.poll(kept).toBe('The raffle raised £120.');

  await host.patch(`/teams/${event.teams[1].teamId}`, { name: 'Bravissimo' });
  await page.reload();
  await expect(field(page, 'Description')).toHaveValue('The raffle raised £120.');
  await expect(shown(page, 'The results have changed since you wrote the description')).toBeVisible();
  await button(page, 'Write it from the results again').tap();
  await expect(field(page, 'Description')).toHaveValue(/Bravissimo/);
  await expect(shown(page, 'The results have changed')).toHaveCount(0);
});

test('after a correction the posted link unfurls with a new graphic, which goes to the share sheet', async ({
  host,
  open,
}) => {
  const event = await playNight(host, { Alpha: 2, Bravo: 1 });
  await planNight(host, { status: 'draft', startsAt: '2099-01-08T20:00:00Z' });
  const { url } = await host.post(`/events/${event.id}/publish`);
  const page = await open(`/app/events/${event.id}/share`, { as: host, on: LAPTOP, ...CLIPBOARD });
  const viewer = await open(url);
  async function unfurled() {
    await expect.poll(async () => (await host.get(`/events/${event.id}/share-assets`)).total).toBe(1);
    await viewer.reload();
    return unfurlImageOf(viewer).getAttribute('content');
  }
  const before = await unfurled();

  await page.getByRole('button', { name: 'Correct a score' }).click();
  await expect(page).toHaveURL(/scoring\?correct=true/);
  await page.getByRole('tab', { name: 'Totals' }).click();
  await field(page, 'Bravo, round total').fill('3');
  await page.keyboard.press('Enter');
  await button(page, 'Review and apply').click();
  await button(page, 'Apply').click();
  await expect(shown(page, 'This night is completed')).toBeVisible();
  await button(page, 'Go back').click();
  await expect(graphicOf(page, 'Bravo')).toBeAttached();
  expect(await unfurled()).not.toBe(before);

  await expect(field(page, 'Description')).not.toHaveValue(/Next quiz/);
  await page.getByRole('button', { name: "Add your draft's date" }).click();
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ text, files }) =>
      (window.sheet = { text, type: files[0].type, width: (await createImageBitmap(files[0])).width });
  });
  await button(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => window.sheet))
    .toEqual({ text: expect.stringMatching(/Bravo won.*Next quiz: Thu 8 Jan 2099/s), type: 'image/jpeg', width: 1080 });
});

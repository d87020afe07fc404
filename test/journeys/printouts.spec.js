import { playNight, sums } from '../../server/testing/nights.js';
import { button, expect, expectAccessible, shown, test } from '../support/journey.js';
import { BET, CASCADING } from '../support/scoring.js';
import { uploadPicture } from '../support/slides.js';

const MARKUP = '</title><script>alert(1)</script> & {{title}}';

/** Stands in for the browser's print dialog, which a test cannot close. */
function recordPrinting() {
  window.printed = [];
  const replacePrint = ({ target }) => {
    if (target.name === 'printout') target.contentWindow.print = () => window.printed.push(target.srcdoc);
  };
  document.addEventListener('load', replacePrint, true);
}

/** Taps Print. Gives the printout's `body`, and the width in points of each page of it as a PDF. */
async function print(page, name) {
  await page.evaluate(recordPrinting);
  await button(page.getByRole('dialog'), 'Print').click();
  const html = await (await page.waitForFunction(() => window.printed[0])).jsonValue();
  const body = page.frameLocator('[name=printout]').locator('body');
  await expect(body).toContainText(MARKUP);
  const facts = await body.evaluate(() => ({
    scripts: document.scripts.length,
    fonts: [...document.fonts].map((font) => font.status),
    brokenPictures: [...document.images].filter((image) => image.naturalWidth === 0).length,
  }));
  expect(facts).toEqual({ scripts: 0, fonts: ['loaded', 'loaded', 'loaded'], brokenPictures: 0 });

  const printer = await page.context().newPage();
  await printer.goto('/app/tv');
  await printer.setContent(html);
  const pdf = await printer.pdf({ preferCSSPageSize: true, path: test.info().outputPath(`${name}.pdf`) });
  await printer.close();
  const pages = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+)/g)];
  return { body, pageWidths: pages.map(([, width]) => Math.round(width)) };
}

test('each printout fills its pages on A4 and Letter, and markup in a name stays text', async ({ host, open }) => {
  const season = { seasonStart: '2020-01-01', seasonEnd: '2099-12-31', rankingRule: 'totalPoints' };
  const league = await host.post('/leagues', { name: MARKUP, ...season });
  await host.post(`/leagues/${league.id}/publish`);
  const imageKey = await uploadPicture(host);
  const rounds = [
    { title: MARKUP, pointsPerQuestion: 4, questions: [{ ...BET, imageKey }, CASCADING, ...sums(8)] },
    { title: 'Pictures', questions: sums(12).map(({ answer }) => ({ prompt: 'Name this peak', answer, imageKey })) },
  ];
  const event = await playNight(
    host,
    { [MARKUP]: 7.5, Bravo: -2 },
    { title: MARKUP, leagueId: league.id, rounds, tieBreakPrompt: 'How high is Everest?', tieBreakAnswer: 8849 },
  );
  const page = await open(`/app/events/${event.id}`, { as: host, serviceWorkers: 'block' });
  const choose = (name) => page.getByRole('radio', { name }).click();
  await button(page, 'More').click();
  await page.getByRole('button', { name: 'Print' }).click();
  await expectAccessible(page);

  const sheets = await print(page, 'answer-sheets');
  expect(sheets.pageWidths).toEqual([595, 595]);
  await expect(sheets.body).toContainText(/Wager 0–10.*At clue1234.*Round 2.*Tie-break/s);
  await expect(sheets.body).not.toContainText(/longest bone|Femur|Everest|8849/);

  await choose('Letter');
  await choose('Picture handout');
  await page.route('**/media/**', (route) => route.abort());
  await button(page.getByRole('dialog'), 'Print').click();
  await expect(shown(page, '12 pictures could not be fetched')).toBeVisible();
  await page.unrouteAll();
  const handout = await print(page, 'picture-handout');
  expect(handout.pageWidths).toEqual([612]);
  await expect(handout.body.locator('img')).toHaveCount(12);
  await expect(handout.body).not.toContainText('111');

  await choose("Host's script");
  await button(page, 'Rounds: All 2 rounds').click();
  await button(page, `1 · ${MARKUP}`).click();
  const script = await print(page, 'script');
  await expect(script.body).toContainText(/Answer: Femur\s+Also accept: Thigh bone.*Clue 2, 3 points/s);
  await expect(script.body).not.toContainText('Name this peak');

  await page.goto(`/app/leagues/${league.id}`);
  await button(page, 'More').click();
  await page.getByRole('button', { name: 'Print' }).click();
  const table = await print(page, 'league-table');
  expect(table.pageWidths).toEqual([595]);
  await expect(table.body.locator('td.points')).toHaveText(['7.5', '−2']);
  await expect(table.body.locator('img')).toHaveCount(1);
});

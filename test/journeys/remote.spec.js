import { planNight, sendEdits, sums, totalEdit } from '../../server/testing/nights.js';
import { TV, button, chooseFromMore, expect, expectAccessible, field, shown, test } from '../support/journey.js';
import { currentSlide, jumpTo, openRoom, remotePath } from '../support/remote.js';
import { pairPage, slideOn } from '../support/slides.js';

const SCIENCE = {
  title: 'Science',
  questions: [
    { prompt: 'Which planet has the shortest day?', answer: 'Jupiter', alternatives: ['Jove'], sourceNote: 'NASA' },
    { type: 'multipleChoice', prompt: 'Which is a noble gas?', answer: 'Argon', options: ['Nitrogen', 'Argon'] },
    {
      type: 'cascading',
      prompt: 'Name the element',
      answer: 'Mercury',
      clues: ['Its ore is cinnabar', 'It is liquid'],
    },
    { type: 'bet', prompt: 'What is the longest human bone?', answer: 'Femur', category: 'Anatomy' },
  ],
};

test('acceptance 8: Next advances the display within a second, and the other controls work', async ({ host, open }) => {
  const event = await planNight(host, { rounds: [SCIENCE], status: 'scheduled' });
  const { tv, phone } = await openRoom(open, host, event);
  await button(phone, 'Go live').click();
  await button(phone.getByRole('dialog'), 'Go live').click();
  await expect(button(phone, 'Go live')).toHaveCount(0);

  await button(phone, 'Next').tap();
  await expect(slideOn(tv)).toContainText('Science', { timeout: 1000 });
  await expect(currentSlide(phone)).toContainText('Round 1 · Science');

  await button(phone, 'Next').tap();
  await expect(slideOn(tv)).toContainText('Which planet has the shortest day?');
  await expect(slideOn(tv)).not.toContainText('Jupiter');
  await expect(currentSlide(phone)).toContainText(/Only you see this.*Jupiter.*Jove.*NASA/);
  await expect(phone.getByRole('region', { name: 'Next slide' })).toContainText('Q2 · Which is a noble gas?');
  await expectAccessible(phone);

  await chooseFromMore(phone, 'Correct this answer');
  await field(phone, 'Correction').fill('Also accept Zeus');
  await button(phone, 'Save').click();
  await expect(currentSlide(phone)).toContainText('Also accept Zeus');
  await button(phone, 'Reveal answer').tap();
  await expect(slideOn(tv)).toContainText(/Jupiter.*Also accept Zeus/);

  await button(phone, 'Blank screen').tap();
  await expect(tv.getByLabel('Blank screen')).toBeVisible();
  await button(phone, 'Show screen').tap();
  await button(phone, 'Show standings').tap();
  await expect(slideOn(tv)).toContainText(/Standings.*Alpha.*Bravo/);
  await button(phone, 'Hide standings').tap();
  await expect(slideOn(tv)).toContainText('Jupiter');

  // Three taps before the server has answered the first.
  await button(phone, 'Next').evaluate((next) => [1, 2, 3].forEach(() => next.click()));
  await expect(slideOn(tv)).toContainText('It is liquid');
  await button(phone, 'Back').tap();
  await expect(slideOn(tv)).not.toContainText('It is liquid');
  await jumpTo(phone, '1 · Science', 'Q4 · Wagers on Anatomy');
  await expect(slideOn(tv)).toContainText('Anatomy');

  await jumpTo(phone, '1 · Science', 'Q3, clue 1');
  await chooseFromMore(phone, 'Void this question');
  await button(phone, 'Void it').click();
  await expect(slideOn(tv)).toContainText('This question does not count');
  await button(phone, 'Next').tap();
  await expect(slideOn(tv)).toContainText('Anatomy');
});

test("the question about missing sheets follows the marking, and lets a late team's first round go", async ({
  host,
  open,
}) => {
  const rounds = ['One', 'Two'].map((title) => ({ title, questions: sums(1) }));
  const event = await planNight(host, { teams: ['Alpha', 'Bravo', 'Latecomers'], rounds });
  const mark = (round, totals) =>
    sendEdits(
      host,
      event,
      Object.entries(totals).map(([name, points]) => totalEdit(event, name, round, points)),
    );
  await mark(0, { Alpha: 5 });
  const { tv, phone } = await openRoom(open, host, event);

  await jumpTo(phone, '1 · One', 'Standings');
  await expect(phone.getByRole('dialog')).toContainText('2 sheets are not marked');
  await mark(0, { Bravo: 3 });
  await expect(phone.getByRole('dialog')).toContainText(/1 sheet is not marked.*Latecomers/);
  await button(phone, 'Show anyway').click();
  await expect(slideOn(tv)).toContainText('After round 1');

  await mark(1, { Alpha: 1, Latecomers: 2 });
  await jumpTo(phone, '2 · Two', 'Standings');
  await expect(phone.getByRole('dialog')).toContainText(/1 sheet is not marked.*Bravo/);
  await mark(1, { Bravo: 9 });
  await button(phone, 'Show the standings').click();
  await expect(currentSlide(phone)).toContainText(/Bravo.*Up 1.*12/);

  await button(phone, 'Next').click();
  await expect(phone.getByRole('dialog')).toContainText('One: no marks for Latecomers');
  await tv.close();
  await expect(phone.getByRole('dialog')).toHaveCount(0);
});

test('two remotes take turns, and two displays show the same slide and countdown', async ({ host, open }) => {
  const event = await planNight(host);
  const { tv, phone } = await openRoom(open, host, event);
  const [secondTv, other] = await Promise.all([open('/tv', { on: TV }), open(remotePath(event), { as: host })]);
  await pairPage(secondTv, host, event.id);
  await expect(shown(phone, '2 displays')).toBeVisible();

  await button(phone, 'Scoring').click();
  await expect(phone).toHaveURL(/scoring/);
  await expect(shown(other, 'Take control?')).toBeVisible();
  await expect(button(other, 'Next')).toBeDisabled();
  await expectAccessible(other);
  await button(other, 'Take control').click();
  await expect(shown(phone, 'Another remote has taken control')).toBeVisible();

  await button(other, 'Next').click();
  await button(other, 'Countdown').click();
  await button(other, '10 minutes').click();
  for (const display of [tv, secondTv]) {
    await expect(slideOn(display)).toContainText('Sums');
    await expect(display.getByRole('timer')).toContainText('9:');
  }

  await phone.goBack();
  await expect(shown(phone, 'Take control?')).toBeVisible();
  await other.close();
  await expect(shown(phone, 'You have control again')).toBeVisible();
  await button(phone, 'Next').click();
  await expect(slideOn(secondTv)).toContainText('What is 0 + 100?');
  await expect(secondTv.getByRole('timer')).toHaveCount(0);
});

test('the remote sees a night through no-shows, a break and a tie-break to the league table', async ({
  host,
  open,
}) => {
  const season = { seasonStart: '2020-01-01', seasonEnd: '2099-01-01' };
  const league = await host.post('/leagues', { name: 'Winter League', ...season, rankingRule: 'totalPoints' });
  const teams = ['Alpha', 'Bravo', 'Ghosts'];
  const event = await planNight(host, { teams, leagueId: league.id, rounds: [{ title: 'Sums', questions: sums(1) }] });
  await sendEdits(host, event, [totalEdit(event, 'Alpha', 0, 1), totalEdit(event, 'Bravo', 0, 1)]);
  const { tv, phone } = await openRoom(open, host, event);
  async function nextShows(text) {
    await button(phone, 'Next').click();
    await expect(slideOn(tv)).toContainText(text);
  }

  await chooseFromMore(phone, 'Standings and breaks');
  await phone.getByRole('checkbox', { name: 'Break after Sums' }).click();
  await expect(phone.getByRole('checkbox', { name: 'Break after Sums' })).toBeChecked();
  await button(phone, 'Close').click();

  await jumpTo(phone, '1 · Sums', 'Answer 1');
  await expect(currentSlide(phone)).toContainText('2 of 3 sheets marked');
  await button(phone, 'Next').click();
  await expect(phone.getByRole('dialog')).toContainText(/1 sheet is not marked.*Ghosts/);
  await button(phone, 'Remove no-shows').click();
  await button(phone, 'Remove Ghosts').click();
  await expect(shown(phone, 'Every team has a mark')).toBeVisible();
  await button(phone, 'Done').click();
  await expect(slideOn(tv)).toContainText('What is 0 + 100?');

  await button(phone, 'Skip').click();
  await expect(slideOn(tv)).toContainText(/break/i);
  await button(phone, 'Next').click();
  await button(phone, 'Play a tie-break').click();
  const typed = { Question: 'How tall is Big Ben?', Answer: '96', 'Guess of Alpha': '50', 'Guess of Bravo': '90' };
  for (const [label, text] of Object.entries(typed)) await field(phone, label).fill(text);
  await button(phone, 'Save').click();
  await expect(phone.getByRole('region', { name: 'Next slide' })).toContainText('Big Ben');
  await nextShows('How tall is Big Ben?');
  await nextShows('96');
  await nextShows(/final/i);
  await nextShows('Alpha');
  await expect(slideOn(tv)).not.toContainText('Bravo');
  await expect(phone.getByRole('region', { name: 'Next slide' })).toContainText('The winner · Bravo');
  await nextShows('Bravo');

  await button(phone, 'Close scoring').click();
  await button(phone, 'Complete').click();
  await expect(phone).toHaveURL(/share/);
  await host.post(`/events/${event.id}/publish`);
  await phone.goBack();
  await nextShows(/Winter League.*Bravo/);
  await button(phone, 'Next').click();
  await expect(tv.getByRole('img', { name: /QR code/ })).toBeVisible();
});

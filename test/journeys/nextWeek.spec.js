import { advance, planNight } from '../../server/testing/nights.js';
import { button, expect, expectAccessible, field, shown, test } from '../support/journey.js';

const CATEGORIES = ['History', 'Science', 'Film', 'Sport', 'Food', 'Geography'];
const TEAMS = Array.from({ length: 12 }, (_, index) => `Table ${index + 1}`);

const tenAbout = (category, week) =>
  Array.from({ length: 10 }, (_, index) => ({ prompt: `${category} ${index}, ${week}?`, answer: 'Yes', category }));

test("six rounds of ten for twelve returning teams are planned from last week's in 25 taps", async ({ host, open }) => {
  const rounds = CATEGORIES.map((category, index) => ({
    title: `Round ${index + 1}`,
    questions: tenAbout(category, 'used'),
  }));
  // The clocks go forward between the two nights.
  const when = { startsAt: '2031-03-27T20:00:00Z', timeZone: 'Europe/London' };
  const lastWeek = await planNight(host, { status: 'completed', teams: TEAMS, rounds, ...when });
  await host.post(`/events/${lastWeek.id}/invitations`, { email: 'marker@example.org' });
  const unused = CATEGORIES.flatMap((category) => tenAbout(category, 'unused'));
  await Promise.all(unused.map((question) => host.post('/questions', question)));

  const page = await open('/app/', { as: host });
  let taps = 0;
  await page.exposeFunction('countTap', () => (taps += 1));
  await page.evaluate(() => addEventListener('pointerdown', () => window.countTap(), true));

  await page.getByRole('button', { name: 'Same again next week' }).tap();
  await page.getByRole('checkbox', { name: 'Invite the same co-hosts' }).tap();
  await button(page, 'Create event').tap();
  await button(page, 'Fill all empty rounds').tap();
  await expect(button(page, '2 · Round 2: Science')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Fill').tap();
  await expect(shown(page, '6 rounds · 60 questions · 12 teams')).toBeVisible();
  await button(page, 'Schedule').tap();
  await expect(button(page, 'Go live')).toBeVisible();
  expect(taps).toBeGreaterThan(0);
  expect(taps).toBeLessThanOrEqual(25);

  const [{ id }] = (await host.get('/events?status=scheduled')).items;
  const nextWeek = await host.get(`/events/${id}`);
  expect(nextWeek.startsAt).toBe('2031-04-03T19:00:00.000Z');
  expect(nextWeek.teams.map((team) => team.teamId)).toEqual(lastWeek.teams.map((team) => team.teamId));
  const promptsOf = (questions) => questions.map((question) => question.prompt).sort();
  expect(nextWeek.rounds.map((round) => promptsOf(round.questions))).toEqual(
    CATEGORIES.map((category) => promptsOf(tenAbout(category, 'unused'))),
  );
  expect((await host.get(`/events/${id}/invitations`)).items).toMatchObject([{ email: 'marker@example.org' }]);
});

test("a past quiz is found in the list and run elsewhere, with that venue's league and regulars", async ({
  host,
  open,
}) => {
  const season = { seasonStart: '2031-01-01', seasonEnd: '2031-03-31', rankingRule: 'totalPoints' };
  const { id: leagueId } = await host.post('/leagues', { name: 'Crown League', ...season });
  const atCrown = { title: 'Sunday Quiz', venueName: 'The Crown', startsAt: '2031-01-05T19:30:00Z', leagueId };
  await planNight(host, { status: 'completed', teams: ['Crown Jewels', 'Royal Flush'], ...atCrown });
  await planNight(host, { status: 'draft', title: 'Film Special' });
  const source = await planNight(host);
  const [slip] = source.rounds[0].questions;
  await host.put(`/events/${source.id}/questions/${slip.id}/correction`, { correction: 'Also accept a ton' });
  await advance(host, source.id, 'completed');

  const page = await open('/app/events', { as: host });
  await button(page, 'Any status').click();
  await button(page, 'Completed').click();
  await expect(shown(page, '2 events')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Thursday Quiz' }).click();
  await page.getByRole('tab', { name: 'Rounds' }).click();
  await shown(page, slip.prompt).click();
  await shown(page, 'Edit in the bank').click();
  await expect(shown(page, 'Corrected on the night: Also accept a ton')).toBeVisible();
  await field(page, 'Answer').fill('A ton');
  await button(page, 'Save').click();
  await expect(field(page, 'Answer')).toBeHidden();
  expect((await host.get(`/questions/${slip.id}`)).answer).toBe('A ton');
  await button(page, 'Close').click();

  await button(page, 'More').click();
  await button(page, 'Run this quiz elsewhere').click();
  await button(page, 'The Crown').click();
  await expect(field(page, 'Date')).toHaveValue('2031-01-12');
  await button(page, 'Create event').click();

  await expect(button(page, 'Schedule')).toBeVisible();
  await page.getByRole('tab', { name: 'Teams' }).click();
  await button(page, 'Remove Crown Jewels').click();
  await button(page, 'Check in Crown Jewels').click();
  const [{ id }] = (await host.get(`/events?status=draft&leagueId=${leagueId}`)).items;
  await expect
    .poll(() => host.get(`/events/${id}`))
    .toMatchObject({
      venueName: 'The Crown',
      rounds: [{ questionIds: source.rounds[0].questionIds }],
      teams: [{ name: 'Royal Flush' }, { name: 'Crown Jewels' }],
    });
});

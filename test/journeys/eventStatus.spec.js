import { planNight, sendEdits, stamped, sums, teamIdOf, totalEdit } from '../../server/testing/nights.js';
import { button, chooseFromMore, expect, expectAccessible, field, shown, test } from '../support/journey.js';

const expectStatus = (page, name) => expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function checkIn(page, name) {
  await field(page, 'Team name').fill(name);
  await page.keyboard.press('Enter');
}

test('acceptance 2: a draft with no teams cannot be scheduled until two check in', async ({ host, open }) => {
  const event = await planNight(host, { status: 'draft', teams: [] });
  await host.post('/teams', { name: 'Quizzly Bears' });
  const page = await open(`/app/events/${event.id}`, { as: host });
  await button(page, 'Schedule').click();
  await expect(shown(page, 'Add at least two teams')).toBeVisible();
  expect((await host.get(`/events/${event.id}`)).status).toBe('draft');

  await openTab(page, 'Teams');
  await checkIn(page, 'The Quizzly Bears!');
  await button(page, 'Use Quizzly Bears').click();
  await checkIn(page, 'quizzly bears');
  await expect(shown(page, 'Quizzly Bears is already checked in')).toBeVisible();
  await field(page, 'Table').fill('4');
  await checkIn(page, 'Corner Table');
  await expect(shown(page, 'Add at least two teams')).toBeHidden();
  await expect(field(page, 'Team name')).toBeFocused();
  await expectAccessible(page);

  await button(page, 'Schedule').click();
  await expectStatus(page, 'Scheduled');
  await page.reload();
  await button(page, 'Table of Corner Table: 4').click();
  await field(page, 'Table label').fill('Snug');
  await button(page, 'Save').click();
  await expect(button(page, 'Table of Corner Table: Snug')).toBeVisible();
  expect((await host.get('/teams')).total).toBe(2);
});

test('an event goes through every status, with what a host should be asked on the way', async ({ host, open }) => {
  const rounds = [
    {
      title: 'Sums',
      questions: [...sums(2), { prompt: 'Which is the longest river?', answer: 'Nile', status: 'flagged' }],
    },
    { title: 'Music', questions: [] },
    { title: 'Pictures', questions: [] },
  ];
  const event = await planNight(host, { status: 'scheduled', rounds, teams: ['Alpha', 'Bravo', 'Absent', 'Nil'] });
  const page = await open(`/app/events/${event.id}`, { as: host });

  await button(page, 'Go live').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(/1 flagged.*longest river.*2 unverified/);
  await expectAccessible(page);
  await button(dialog, 'Go live').click();
  await expectStatus(page, 'Live');
  await expect(button(page, 'Add round')).toBeHidden();

  await page.getByRole('button', { name: 'longest river' }).click();
  await button(page, 'Add a correction').click();
  await expect(field(page, 'Correction')).toBeFocused();
  await field(page, 'Correction').fill('Also accept the Amazon');
  await button(page, 'Save').click();
  await expect(field(page, 'Correction')).toBeHidden();
  await expect(dialog).toContainText('Also accept the Amazon');
  await button(page, 'Close').click();

  await openTab(page, 'Details');
  for (const name of ['Answer after each question', 'Standings after Sums', 'Break after Sums']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expect
    .poll(() => host.get(`/events/${event.id}`))
    .toMatchObject({ answerAfterEachQuestion: true, rounds: [{ showStandings: false, breakAfter: true }, {}, {}] });
  await expectAccessible(page);
  await openTab(page, 'Teams');

  await sendEdits(host, event, [
    totalEdit(event, 'Alpha', 0, 3),
    totalEdit(event, 'Alpha', 1, 5),
    totalEdit(event, 'Bravo', 0, 2),
    stamped({ kind: 'joker', teamId: teamIdOf(event, 'Alpha'), roundId: event.rounds[2].id }),
  ]);
  await button(page, 'Close scoring').click();
  await expect(dialog).toContainText('Music: no marks for Bravo, Absent and Nil');
  await expect(dialog).toContainText('Pictures was not marked, but Alpha played a joker on it');
  await button(dialog, 'Close scoring').click();
  await expectStatus(page, 'Scoring closed');

  await chooseFromMore(page, /^Reopen$/);
  await expectStatus(page, 'Live');
  await button(page, 'Close scoring').click();
  await button(dialog, 'Close scoring').click();
  await button(page, 'Complete').click();
  await button(page.getByRole('dialog', { name: 'Did Absent play?' }), "Didn't play").click();
  await button(page.getByRole('dialog', { name: 'Did Nil play?' }), 'Played, scored 0').click();
  await button(dialog, 'Complete').click();
  await expect(page).toHaveURL(/\/share$/);

  await page.goBack();
  await expectStatus(page, 'Completed');
  await expect(page.getByRole('listitem')).toHaveText([/Alpha8/, /Bravo2/, /Nil0/]);
  await chooseFromMore(page, /^Reopen$/);
  await button(page.getByRole('dialog', { name: 'Reopen this event?' }), 'Reopen').click();
  await expectStatus(page, 'Live');

  await chooseFromMore(page, /^Cancel event$/);
  await button(page.getByRole('dialog', { name: 'Cancel this event?' }), 'Cancel event').click();
  await expectStatus(page, 'Cancelled');
  await chooseFromMore(page, /^Delete event$/);
  await button(page, 'Delete').click();
  await expect(page).toHaveURL(/\/app\/$/);
  expect((await host.get('/events')).total).toBe(0);
});

test('with no signal, a host starts the night, seats a latecomer and corrects a slip, but cannot close it', async ({
  host,
  open,
}) => {
  const event = await planNight(host, { status: 'scheduled' });
  const page = await open(`/app/events/${event.id}?tab=teams`, { as: host });
  await expectStatus(page, 'Scheduled');
  await page.context().setOffline(true);

  await button(page, 'Go live').click();
  await button(page.getByRole('dialog'), 'Go live').click();
  await expectStatus(page, 'Live');
  await checkIn(page, 'Late Shift');
  await expect(shown(page, '3 teams checked in')).toBeVisible();
  await openTab(page, 'Rounds');
  await page.getByRole('button', { name: 'What is 0 + 100?' }).click();
  await button(page, 'Add a correction').click();
  await field(page, 'Correction').fill('Also accept a ton');
  await button(page, 'Save').click();
  await expect(button(page, 'Change the correction')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Close scoring').click();
  await expect(shown(page, 'This device still has changes to send')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => host.get(`/events/${event.id}`))
    .toMatchObject({
      status: 'live',
      teams: [{}, {}, { name: 'Late Shift' }],
      rounds: [{ questions: [{ correction: 'Also accept a ton' }, {}, {}] }],
    });
});

test('a co-host is offered scoring and the remote, and nothing that changes the event', async ({
  server,
  host,
  open,
}) => {
  const event = await planNight(host, { status: 'scheduled' });
  const friend = await server.signIn();
  await host.post(`/events/${event.id}/invitations`, { email: friend.user.email });
  const page = await open('/app/', { as: friend });
  await button(page, 'Accept').click();
  await expect(button(page, 'Accept')).toBeHidden();

  await page.goto(`/app/events/${event.id}?tab=details`);
  const buttons = page.getByRole('main').getByRole('button');
  await expect(buttons).toHaveText([/Scoring/, /Remote/]);
  await openTab(page, 'Teams');
  await expect(shown(page, '2 teams checked in')).toBeVisible();
  await expect(buttons).toHaveCount(2);
  await button(page, 'More').click();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([/./, /Present on this device/, /Print/]);
});

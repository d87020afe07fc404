import { planNight, sums } from '../../server/testing/nights.js';
import { dragByMouse, dragByTouch } from '../support/dragging.js';
import { LAPTOP, button, expect, expectAccessible, field, shown, test } from '../support/journey.js';

const handles = (page) => page.getByRole('img', { name: 'Drag to reorder' });
const question = (page, number) => page.getByRole('button', { name: `What is ${number} + 100?` });

/** Waits until the server holds these rounds, each as its title and answers. */
function expectRounds(host, event, lines) {
  const lineOf = (round) => [round.title, ...round.questions.map(({ answer }) => answer)].join(' ');
  return expect.poll(async () => (await host.get(`/events/${event.id}`)).rounds.map(lineOf)).toEqual(lines);
}

test('a finger drags a question by its handle, and scrolls the page anywhere else', async ({ host, open }) => {
  const event = await planNight(host, { status: 'draft', rounds: [{ title: 'Sums', questions: sums(10) }] });
  const page = await open(`/app/events/${event.id}`, { as: host });

  await handles(page).nth(1).tap();
  await dragByTouch(page, handles(page).nth(0), handles(page).nth(2));
  await expectRounds(host, event, ['Sums 101 102 100 103 104 105 106 107 108 109']);

  await dragByTouch(page, question(page, 7), question(page, 1));
  await expect(button(page, 'Add round')).toBeInViewport({ ratio: 1 });
  await dragByTouch(page, handles(page).nth(9), handles(page).nth(6));
  await expectRounds(host, event, ['Sums 101 102 100 103 104 105 109 106 107 108']);

  await page.reload();
  await expect(handles(page)).toHaveCount(10);
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await dragByTouch(page, handles(page).nth(0), handles(page).nth(2));
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await expect(page.getByRole('button', { name: 'What is' }).first()).toContainText('101');
});

test('a new event gets its rounds from the bank and by hand, and is put in order', async ({ host, open }) => {
  for (const written of sums(3).reverse()) await host.post('/questions', written);
  const league = { name: 'Winter', seasonStart: '2031-01-01', seasonEnd: '2031-03-31', rankingRule: 'totalPoints' };
  await host.post('/leagues', league);
  const page = await open('/app/events', { as: host, on: LAPTOP });

  await button(page, 'New event').click();
  await field(page, 'Title').fill('Summer Special');
  await button(page, 'Create event').click();
  await expect(shown(page, 'Name the venue')).toBeVisible();
  await field(page, 'Venue').fill('The Crown');
  await field(page, 'Date').fill('2031-07-03');
  await field(page, 'Time').fill('19:30');
  await button(page, 'League: No league').click();
  await page.getByRole('button', { name: 'Winter' }).click();
  await expect(shown(page, 'Outside the season of Winter')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create event').click();

  await button(page, 'Add round').click();
  await field(page, 'Round title').fill('Animals');
  await page.keyboard.press('Enter');
  await button(page, 'Write').click();
  await field(page, 'Question').fill('What is a young swan called?');
  await field(page, 'Answer').fill('Cygnet');
  await button(page, 'Save').click();

  await button(page, 'Add round').click();
  await field(page, 'Round title').fill('Sums');
  await field(page, 'Points per question').fill('2½');
  await button(page, 'Save').click();
  await button(page.getByRole('group', { name: 'Sums' }), 'From bank').click();
  for (const { prompt } of sums(3)) await page.getByRole('checkbox', { name: prompt }).click();
  await button(page, 'Add 3 questions').click();
  await expect(shown(page, '3 questions · 2.5 points each')).toBeVisible();
  await expectAccessible(page);

  const [event] = (await host.get('/events')).items;
  expect(event).toMatchObject({ startsAt: '2031-07-03T18:30:00.000Z', timeZone: 'Europe/London' });
  await dragByMouse(page, handles(page).nth(2), handles(page).nth(0));
  await expectRounds(host, event, ['Animals Cygnet', 'Sums 102 100 101']);

  await question(page, 1).click();
  await button(page, 'Move up').click();
  await button(page, 'Move up').click();
  await expectRounds(host, event, ['Animals Cygnet', 'Sums 101 102 100']);
  await button(page, 'Move to another round').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Animals' }).click();

  await question(page, 2).click();
  await page.getByRole('button', { name: 'Remove from round' }).click();
  await expectRounds(host, event, ['Animals Cygnet 101', 'Sums 100']);
  await button(page, 'Undo').click();
  await button(page, 'Move or remove round').click();
  await button(page, 'Move round up').click();
  await expectRounds(host, event, ['Sums 102 100', 'Animals Cygnet 101']);

  await question(page, 0).click();
  await button(page, 'Edit question').click();
  await field(page, 'Answer').fill('Ton');
  await button(page, 'Save').click();
  await button(page.getByRole('dialog', { name: 'Question 2 of 2' }), 'Close').click();
  await host.post('/questions', { prompt: 'What is a dozen dozens?', answer: 'Gross' });
  await button(page, 'Fill this round').click();
  await button(page, 'Fill').click();
  await expect(shown(page, 'Your bank ran out: Sums is 7 short')).toBeVisible();
  await expectRounds(host, event, ['Sums 102 Ton Gross', 'Animals Cygnet 101']);
});

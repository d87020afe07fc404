import sharp from 'sharp';
import { advance, answerEdit, planNight, sendEdits, sums } from '../../server/testing/nights.js';
import { LAPTOP, button, expect, expectAccessible, field, shown, test } from '../support/journey.js';

const choose = (scope, name) => scope.getByRole('radio', { name, exact: true }).click();
const tick = (page, prompt) => page.getByRole('checkbox', { name: `Select: ${prompt}` }).click();
const cards = (page) => page.getByRole('checkbox', { name: /^Select: / });
const preview = (page) => page.getByRole('img', { name: 'Preview of the slide' });

async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);
}

async function saveAndWriteAnother(page) {
  await button(page, 'Save and write another').click();
  await expect(field(page, 'Question')).toHaveValue('');
  await expect(field(page, 'Question')).toBeFocused();
}

test('a host writes a question of each type', async ({ host, open }) => {
  const page = await open('/app/questions', { as: host });
  await expect(shown(page, 'No questions yet')).toBeVisible();
  await button(page, 'New question').click();
  await field(page, 'Question').fill('Which river runs through Porto?');
  await field(page, 'Answer').fill('Douro');
  await button(page, 'Accept another answer').click();
  await page.keyboard.type('Duero');
  await field(page, 'Category').fill('Geography');
  await field(page, 'Tags').fill('rivers');
  await field(page, 'Source note').fill('An atlas');
  await expect(preview(page)).toContainText('Which river runs through Porto?');
  await expect(field(page, 'Option A').or(field(page, 'Clue 1'))).toHaveCount(0);
  await save(page);

  await button(page, 'New question').click();
  await choose(page, 'Bet');
  await field(page, 'Question').fill('which river runs through porto');
  await expect(shown(page, 'Your bank already asks this, with the answer “Douro”')).toBeVisible();
  await field(page, 'Question').fill('Which river runs through Rome?');
  await field(page, 'Answer').fill('Tiber');
  await button(page, 'Geography').click();
  await button(page, 'rivers').click();
  await choose(page, '5');
  await saveAndWriteAnother(page);

  await choose(page, 'Multiple choice');
  await field(page, 'Question').fill('Which is longest?');
  await button(page, 'Save').click();
  await expect(shown(page, 'Multiple choice needs 2 to 6 options')).toBeVisible();
  for (const [letter, river] of Object.entries({ A: 'Po', B: 'Rhine', C: 'Volga' })) {
    await field(page, `Option ${letter}`).fill(river);
  }
  await expect(shown(page, 'Multiple choice needs 2 to 6 options')).toHaveCount(0);
  await choose(page, 'C is right');
  await button(page, 'Remove Option A').click();
  await expectAccessible(page);
  await saveAndWriteAnother(page);

  await choose(page, 'Cascading');
  await field(page, 'Question').fill('Name the river');
  await field(page, 'Clue 1').fill('It rises near Dijon');
  await field(page, 'Clue 2').fill('It crosses Paris');
  await field(page, 'Answer').fill('Seine');
  await save(page);

  await expect(cards(page)).toHaveCount(4);
  const filed = { category: 'Geography', tags: ['rivers'], status: 'unverified', source: 'manual' };
  expect((await host.get('/questions')).items).toMatchObject([
    { ...filed, type: 'cascading', answer: 'Seine', clues: ['It rises near Dijon', 'It crosses Paris'] },
    { ...filed, type: 'multipleChoice', answer: 'Volga', options: ['Rhine', 'Volga'] },
    { ...filed, type: 'bet', answer: 'Tiber', difficulty: 5 },
    { ...filed, type: 'standard', answer: 'Douro', alternatives: ['Duero'], sourceNote: 'An atlas' },
  ]);
});

test('a picture is shrunk, uploaded and shown on the slide, and a fake one is refused', async ({ host, open }) => {
  const { id } = await host.post('/questions', { prompt: 'Which colour is this?', answer: 'Teal' });
  const page = await open('/app/questions', { as: host });
  await shown(page, 'Which colour is this?').click();
  async function attach(buffer) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add a picture').click()]);
    await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  }

  await attach(Buffer.from('%PDF-1.7'));
  await expect(shown(page, 'That file is not a picture')).toBeVisible();
  await attach(
    await sharp({ create: { width: 2400, height: 1200, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer(),
  );
  await expect(preview(page).locator('img')).toHaveJSProperty('naturalWidth', 1920);
  await save(page);
  expect((await host.get(`/questions/${id}`)).imageKey).not.toBeNull();

  await shown(page, '· Picture').click();
  await button(page, 'Remove picture').click();
  await save(page);
  expect((await host.get(`/questions/${id}`)).imageKey).toBeNull();
});

test('a save whose answer was lost makes one question, with what was typed since', async ({ host, open }) => {
  const page = await open('/app/questions', { as: host });
  await button(page, 'New question').click();
  await field(page, 'Question').fill('Which river runs through Rome?');
  await field(page, 'Answer').fill('Tibre');
  await page.route('/questions', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Save').click();
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await field(page, 'Answer').fill('Tiber');
  await save(page);
  expect((await host.get('/questions')).items).toMatchObject([{ answer: 'Tiber' }]);
});

test('a host finds questions, files many at once and adds them to a round', async ({ host, open }) => {
  const music = (prompt, answer) => ({ prompt, answer, category: 'Music' });
  const rounds = [{ title: 'Music', questions: [music('Who wrote Boléro?', 'Ravel')] }];
  const played = await planNight(host, { rounds, startsAt: '2026-03-05T20:00:00Z' });
  await sendEdits(host, played, [answerEdit(played, 'Alpha', 0, 0)]);
  await advance(host, played.id, 'completed');
  const next = await planNight(host, { title: 'Next Week', status: 'draft' });
  for (const question of [music('Who wrote Tosca?', 'Puccini'), music('Who wrote Aida?', 'Verdi')]) {
    await host.post('/questions', question);
  }

  const page = await open('/app/questions', { as: host, on: LAPTOP });
  await expect(cards(page)).toHaveCount(6);
  await field(page, 'Search questions').pressSequentially('BOLERO');
  await expect(cards(page)).toHaveCount(1);
  await expect(shown(page, 'Last used at The Anchor, Thu 5 Mar 2026')).toContainText('50% of 2 teams got it right');
  await button(page, 'Clear search').click();

  await button(page, 'Filters').click();
  await button(page, 'Music').click();
  await page.getByRole('checkbox', { name: 'Never used' }).click();
  await expectAccessible(page);
  await button(page, 'Show 2 questions').click();

  await tick(page, 'Who wrote Tosca?');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Add to a round')).toBeFocused();
  await button(page, 'Select all').click();
  await expect(shown(page, '2 selected')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Tag').click();
  await field(page, 'Tags').fill('italy');
  await save(page);
  await button(page, 'Mark verified').click();
  await expect(page.getByText('Verified', { exact: true })).toHaveCount(2);
  await button(page, 'Categorize').click();
  await field(page, 'Category').fill('Opera');
  await save(page);
  await expect(shown(page, 'No questions match')).toBeVisible();

  await button(page, 'Add to a round').click();
  await page.getByRole('dialog').getByText('Next Week').click();
  await page.getByRole('dialog').getByText('Sums').click();
  await expect(shown(page, '2 questions added to Sums')).toBeVisible();
  const { questions } = (await host.get(`/events/${next.id}`)).rounds[0];
  expect(questions.slice(3).map(({ answer }) => answer)).toEqual(['Puccini', 'Verdi']);
  expect((await host.get('/questions?category=Opera&tag=italy&status=verified')).total).toBe(2);
});

test("a round's picker looks past the event's own questions, and its editor keeps every field", async ({
  host,
  open,
}) => {
  const tosca = { prompt: 'Who wrote Tosca?', answer: 'Pucini', tags: ['opera'], aiNote: 'Check the spelling' };
  const { id } = await host.post('/questions', tosca);
  const rounds = [
    { title: 'Music', questions: [] },
    { title: 'Sums', questions: sums(55) },
  ];
  const event = await planNight(host, { rounds, status: 'draft' });
  const page = await open(`/app/events/${event.id}`, { as: host });
  await button(page, 'From bank').click();
  await expect(page.getByRole('dialog').getByRole('checkbox')).toHaveText([/Who wrote Tosca/]);
  await page.getByRole('checkbox', { name: tosca.prompt }).click();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: tosca.prompt }).press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await shown(page, tosca.prompt).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Edit/ }).click();
  await field(page, 'Answer').fill('Puccini');
  await save(page);
  expect(await host.get(`/questions/${id}`)).toMatchObject({ ...tosca, answer: 'Puccini' });

  await test.step('the keyboard meets New question before a long bank', async () => {
    await page.goto('/app/questions');
    await expect(cards(page).first()).toBeVisible();
    await button(page, 'Go back').press('Tab');
    await expect(button(page, 'New question')).toBeFocused();
  });
});

test('acceptance 12: deleting a question of a scheduled event is blocked, and the event is listed', async ({
  host,
  open,
}) => {
  const event = await planNight(host, { title: 'Film Special', status: 'scheduled' });
  await host.post('/questions', { prompt: 'Is this one spare?', answer: 'Yes' });
  const page = await open('/app/questions', { as: host });
  await tick(page, 'Is this one spare?');
  await button(page, 'More').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete this question?' }), 'Delete').click();
  await expect(cards(page)).toHaveCount(3);

  await button(page, 'Delete: What is 0 + 100?').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'This question is in use')).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(/Film Special.*The Anchor\sScheduled: take it out/);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Film Special' }).click();
  await expect(page).toHaveURL(new RegExp(`/events/${event.id}`));
  expect((await host.get('/questions')).total).toBe(3);
});

import { apiCaller } from '../../server/testing/client.js';
import { says, startModelServer } from '../../server/testing/modelServer.js';
import { planNight } from '../../server/testing/nights.js';
import { button, expect, expectAccessible, field, shown, test as base } from '../support/journey.js';
import { startProcess } from '../support/productionServer.js';

const test = base.extend({
  /** A local `model`, and the `host` on a server process that is set to use it. */
  withAi: async ({ server, host }, provide) => {
    const model = await startModelServer();
    const { url, stop } = await startProcess({ ...server.settings, AI_BASE_URL: model.url, AI_MODEL: 'quizzer' });
    await provide({ model, host: { ...apiCaller(url, host.token), user: host.user } });
    model.close();
    await stop();
  },
});

const about = (page, { prompt }) => page.getByRole('group', { name: prompt });
const river = (city, answer) => ({ prompt: `Which river runs through ${city}?`, answer });
const verdict = (blindAnswer, found, comments) => [says(blindAnswer), says({ verdict: found, comments })];

test('acceptance 10: with the AI unreachable, generating says so and the editor stays usable', async ({
  withAi,
  open,
}) => {
  const { model, host } = withAi;
  model.close();
  const page = await open('/app/questions', { as: host });
  await button(page, 'Generate with AI').click();
  await field(page, 'Topic').fill('Rivers');
  await button(page, 'Generate').click();
  await expect(shown(page, 'AI unavailable, try later')).toBeVisible();
  await expect(field(page, 'Topic')).toHaveValue('Rivers');
  await expectAccessible(page);
  await button(page, 'Cancel').click();

  await button(page, 'New question').click();
  await field(page, 'Question').fill('Which river runs through Rome?');
  await field(page, 'Answer').fill('Tiber');
  await button(page, 'Verify with AI').click();
  await expect(shown(page, 'AI unavailable, try later')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, '1 question')).toBeVisible();
});

test('drafts are kept, edited or discarded, and a verdict is ignored or accepted', async ({ withAi, open }) => {
  const { model, host } = withAi;
  const [porto, rome, cairo] = [river('Porto', 'Douro'), river('Rome', 'Tibre'), river('Cairo', 'Nile')];
  model.willAnswer(says({ drafts: [porto, rome, cairo] }));
  const page = await open('/app/questions', { as: host });
  await button(page, 'Generate with AI').click();
  await field(page, 'Topic').fill('Rivers');
  await field(page, 'How many').fill('3');
  await button(page, 'Generate').click();
  await button(about(page, porto), 'Keep').click();
  await button(about(page, cairo), 'Discard').click();
  await expectAccessible(page);
  await button(about(page, rome), 'Edit').click();
  await field(page, 'Answer').fill('Tiber');
  await button(page, 'Save').click();
  await expect(about(page, rome)).toContainText('Kept');
  await button(page, 'Done').click();
  const kept = { status: 'unverified', source: 'ai', aiNote: null };
  expect((await host.get('/questions')).items).toMatchObject([
    { ...kept, answer: 'Tiber' },
    { ...kept, ...porto },
  ]);

  const status = page.getByRole('radiogroup', { name: 'Status' }).getByRole('radio', { checked: true });
  model.willAnswer(
    ...verdict('Tagus', 'incorrect', 'It is the Tagus.'),
    ...verdict('Douro', 'correct', 'Accept Duero too.'),
  );
  await shown(page, porto.prompt).click();
  await button(page, 'Verify with AI').click();
  await expect(shown(page, 'It is the Tagus.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Ignore').click();
  await expect(status).toHaveText('Unverified');
  await button(page, 'Verify with AI').click();
  await button(page, 'Accept').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByText('Verified', { exact: true }).click();
  await expect(shown(page, 'Accept Duero too.')).toBeVisible();
  await field(page, 'Answer').fill('Ebro');
  await expect(status).toHaveText('Unverified');
});

test("drafts kept in a round join it, and a question written there takes the round's category", async ({
  withAi,
  open,
}) => {
  const { model, host } = withAi;
  const questions = [{ ...river('Porto', 'Douro'), category: 'Rivers' }];
  const event = await planNight(host, { rounds: [{ title: 'Round 1', questions }], status: 'draft' });
  const [rome, cairo] = [river('Rome', 'Tiber'), river('Cairo', 'Nile')];
  model.willAnswer(says({ drafts: [rome, cairo] }));
  const page = await open(`/app/events/${event.id}`, { as: host });
  await button(page, 'Write').click();
  await expect(field(page, 'Category')).toHaveValue('Rivers');
  await button(page, 'Cancel').click();

  await button(page, 'Generate with AI').click();
  await expect(field(page, 'Topic')).toHaveValue('Rivers');
  await button(page, 'Generate').click();
  await button(about(page, cairo), 'Keep').click();
  await expect(about(page, cairo)).toContainText('Kept');
  const [round] = (await host.get(`/events/${event.id}`)).rounds;
  expect(round.questions.map(({ answer }) => answer)).toEqual(['Douro', 'Nile']);
});

test('a round is verified with progress, and can be cancelled and continued', async ({ withAi, open }) => {
  const { model, host } = withAi;
  const questions = [river('Porto', 'Douro'), river('Rome', 'Po'), river('Cairo', 'Nile')];
  const event = await planNight(host, { rounds: [{ title: 'Rivers', questions }], status: 'draft' });
  model.willAnswer(...verdict('Douro', 'correct', 'Sound.'), ...verdict('Tiber', 'incorrect', 'It is the Tiber.'));
  const page = await open(`/app/events/${event.id}`, { as: host });
  await button(page, 'Verify this round').click();
  await expect(shown(page, '2 of 3 checked')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => model.requests.length).toBe(5);
  await button(page, 'Cancel').click();
  await model.requests[4].closed;
  await button(page, 'Accept all').click();
  await expect(about(page, questions[1])).toContainText('Flagged');

  model.willAnswer(...verdict('No idea', 'unsure', 'Hard to say.'));
  await button(page, 'Continue').click();
  await button(about(page, questions[2]), 'Ignore').click();
  await button(page, 'Done').click();
  const stored = await Promise.all(event.rounds[0].questionIds.map((id) => host.get(`/questions/${id}`)));
  expect(stored).toMatchObject([
    { status: 'verified' },
    { status: 'flagged', aiNote: expect.stringContaining('It is the Tiber.') },
    { status: 'unverified', aiNote: null },
  ]);
});

// One night from an empty account to the public page, through the screens alone.
import { newEmail } from '../../server/testing/client.js';
import { TV, button, expect, field, shown, test } from '../support/journey.js';
import { currentSlide, jumpTo } from '../support/remote.js';
import { cell, tapKeys } from '../support/scoring.js';
import { signInByCode } from '../support/signIn.js';
import { slideOn } from '../support/slides.js';

const QUESTION_FILE = `Category,Difficulty,Question,Answer,Type,Options,Clues
Rivers,Easy,Which river runs through Porto?,Douro,,,
Rivers,Medium,Which of these is longest?,Volga,,Po | Rhine | Volga,
Rivers,Hard,Which river runs through Turin?,The Po,Bet,,
Rivers,Hard,Name the river,Seine,,,It rises near Dijon | It ends at Le Havre | It passes Rouen | It crosses Paris
`;

// At 4 points a question. A tick is the question's number; a Bet gives its wager, and a Cascading one its clue.
const SHEETS = {
  Owls: { ticks: [1, 2], bet: [7, 'wrong'], clue: 2, total: 4 + 4 - 7 + 3 },
  Foxes: { ticks: [1], bet: [5, 'right'], clue: 4, total: 4 + 5 + 1 },
  Hares: { ticks: [2], bet: [0, 'wrong'], clue: 1, total: 4 - 0 + 4 },
};
const IN_ORDER = ['Foxes', 'Hares', 'Owls'];
const FINAL_TABLE = new RegExp(IN_ORDER.map((team) => `${team}\\D*${SHEETS[team].total}`).join('.*'), 's');

const goBack = (page) => button(page, 'Go back').click();

test('a host runs a whole night with a phone and a TV, and anyone can read the results', async ({ server, open }) => {
  test.slow();
  const [phone, tv] = [await open('/'), await open('/tv', { on: TV })];

  await test.step('sign in, start a league and import a file', async () => {
    await signInByCode(phone, server, newEmail());
    await button(phone, 'New league').click();
    await field(phone, 'League name').fill('Winter League');
    await phone.getByRole('radio', { name: 'Total points' }).click();
    await button(phone, 'Save').click();
    await expect(shown(phone, 'No results yet')).toBeVisible();
    await goBack(phone);

    await button(phone, 'Questions').click();
    await button(phone, 'Import').click();
    const [chooser] = await Promise.all([phone.waitForEvent('filechooser'), button(phone, 'Choose a file').click()]);
    await chooser.setFiles({ name: 'rivers.csv', mimeType: 'text/csv', buffer: Buffer.from(QUESTION_FILE) });
    await button(phone, 'Import 4 questions').click();
    await button(phone, 'See the questions').click();
    await expect(shown(phone, 'Which river runs through Turin?')).toBeVisible();
    await phone.goBack();
  });

  await test.step('plan the night', async () => {
    await button(phone, 'New event').click();
    await field(phone, 'Title').fill('River Night');
    await field(phone, 'Venue').fill('The Ferry');
    await phone.getByRole('button', { name: 'League:' }).click();
    await phone.getByRole('dialog').getByRole('button', { name: 'Winter League' }).click();
    await button(phone, 'Create event').click();

    await button(phone, 'Add round').click();
    await field(phone, 'Round title').fill('Rivers');
    await field(phone, 'Points per question').fill('4');
    await button(phone, 'Save').click();
    await button(phone, 'From bank').click();
    for (const name of ['Porto', 'longest', 'Turin', 'Name the river'])
      await phone.getByRole('checkbox', { name }).click();
    await button(phone, 'Add 4 questions').click();
    for (const name of ['Standard', 'Multiple choice', 'Bet', 'Cascading']) {
      await expect(phone.getByRole('group', { name: 'Rivers' }).getByRole('img', { name })).toBeVisible();
    }

    await phone.getByRole('tab', { name: 'Teams' }).click();
    for (const team of Object.keys(SHEETS)) {
      await field(phone, 'Team name').fill(team);
      await phone.keyboard.press('Enter');
    }
    await expect(shown(phone, '4 questions · 3 teams')).toBeVisible();
    await button(phone, 'Schedule').click();
  });

  await test.step('pair the TV and present', async () => {
    await button(phone, 'Remote').click();
    await button(phone, 'Pair a display').click();
    await field(phone, 'Pairing code').fill((await tv.getByTestId('pairing-code').innerText()).toLowerCase());
    await button(phone, 'Pair').click();
    await expect(slideOn(tv)).toContainText(/River Night.*Hares/s);
    await button(phone, 'Go live').click();
    await button(phone.getByRole('dialog'), 'Go live').click();
    await expect(button(phone, 'Go live')).toHaveCount(0);

    for (const [command, text] of [
      ['Next', 'Rivers'],
      ['Next', 'Porto'],
      ['Next', 'Rhine'],
      ['Back', 'Porto'],
      ['Reveal answer', 'Douro'],
    ]) {
      await expect(slideOn(tv)).not.toContainText('Douro');
      await button(phone, command).tap();
      await expect(slideOn(tv)).toContainText(text);
      await expect(currentSlide(phone)).toContainText(text);
    }
    await button(phone, 'Blank screen').tap();
    await expect(shown(tv, 'Porto')).toBeHidden();
    await button(phone, 'Show screen').tap();
    await jumpTo(phone, 'Rivers', 'Hand in');
    await expect(slideOn(tv)).toContainText('Hand in your sheets');
  });

  await test.step('score, and show the standings', async () => {
    await button(phone, 'Scoring').click();
    await phone.getByRole('tab', { name: 'Grid' }).click();
    for (const [team, { ticks, bet, clue }] of Object.entries(SHEETS)) {
      for (const number of ticks) await cell(phone, team, number).tap();
      await cell(phone, team, 3, 'wager').tap();
      await tapKeys(phone, String(bet[0]));
      await cell(phone, team, 3, bet[1]).tap();
      await cell(phone, team, 4, 'clue').tap();
      await tapKeys(phone, String(clue));
      await cell(phone, team, 4).tap();
    }
    await goBack(phone);
    await button(phone, 'Show standings').tap();
    await expect(slideOn(tv)).toContainText(FINAL_TABLE);
  });

  await test.step('complete, publish and unpublish', async () => {
    await goBack(phone);
    await button(phone, 'Close scoring').click();
    await button(phone, 'Complete').click();
    await button(phone, 'Share').click();
    const viewer = await open(await shown(phone, /\/r\/[\w-]+$/).innerText());
    for (const [place, team] of IN_ORDER.entries()) {
      const row = viewer
        .getByRole('table')
        .first()
        .getByRole('row')
        .nth(place + 1);
      await expect(row).toHaveText(new RegExp(`^\\s*${place + 1}\\D*${team}\\D*${SHEETS[team].total}\\s*$`));
    }

    await button(phone, 'Unpublish').click();
    await button(phone.getByRole('dialog'), 'Unpublish').click();
    await expect(shown(phone, 'Not published')).toBeVisible();
    await viewer.reload();
    await expect(shown(viewer, 'Results not available')).toBeVisible();
  });

  await test.step('the league table has moved', async () => {
    await phone.getByRole('button', { name: 'Winter League' }).click();
    for (const [place, team] of IN_ORDER.entries()) {
      await expect(button(phone, `${place + 1}. ${team}, played 1, points ${SHEETS[team].total}`)).toBeVisible();
    }
  });
});

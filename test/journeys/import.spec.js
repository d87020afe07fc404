import { LAPTOP, button, expect, expectAccessible, field, shown, test } from '../support/journey.js';

async function chooseFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('a PDF is refused, and a night with a bad row becomes an event', async ({ host, open }) => {
  const page = await open('/app/questions/import', { as: host });
  await chooseFile(page, 'quiz.csv', '%PDF-1.7');
  await expect(shown(page, 'That file is a PDF')).toBeVisible();
  await button(page, 'Another file').click();

  await chooseFile(
    page,
    'Spring_quiz.csv',
    'Runde;Frage;Antwort\nRivers;Through Paris?;Seine\n;Through Rome?;\nSpace;Red planet?;Mars',
  );
  await expect(shown(page, 'The answer is missing')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import as an event').click();
  await expect(field(page, 'Title')).toHaveValue('Spring quiz');
  await field(page, 'Venue').fill('The Anchor');
  await button(page, 'Import').click();
  await button(page, 'Open the event').click();
  await expect(shown(page, '2 rounds · 2 questions')).toBeVisible();
});

test('pasted rows in doubt wait for the host, and the import can be undone', async ({ host, open }) => {
  const page = await open('/app/questions/import', { as: host, on: LAPTOP });
  await button(page, 'Paste rows').click();
  await field(page, 'Rows').fill('Which is a fish?\tCow\tCod\tCat\nWhich is a bird?\tEel\tÉmeu\tElk');
  await button(page, 'Preview').click();
  await expect(shown(page, 'Which column is the right answer?')).toBeVisible();
  await expect(button(page, 'Import 2 questions')).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Column 3 Cod · Émeu' }).click();
  await expect(shown(page, 'Which column is the right answer?')).toBeHidden();
  await button(page, 'Column 4: Wrong option').click();
  await button(page, 'Leave out').click();
  await button(page, 'Import 2 questions').click();
  await expect(shown(page, '2 questions added to your bank')).toBeVisible();
  expect((await host.get('/questions')).items.map(({ answer, options }) => [answer, options.length])).toEqual([
    ['Cod', 2],
    ['Émeu', 2],
  ]);

  await button(page, 'Undo import').click();
  await button(page, 'Delete them').click();
  await expect(shown(page, '2 questions deleted')).toBeVisible();
  expect((await host.get('/questions')).total).toBe(0);
});

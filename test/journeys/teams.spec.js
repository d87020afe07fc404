import { playNight } from '../../server/testing/nights.js';
import { button, expect, expectAccessible, field, shown, test } from '../support/journey.js';

const pressBack = (page) =>
  page.evaluate(() => {
    history.back();
    return new Promise((resolve) => addEventListener('popstate', () => resolve()));
  });

test('a new team is checked against those there are, then found, archived and restored', async ({ host, open }) => {
  await host.post('/teams', { name: 'Quizzly Bears' });
  const page = await open('/app/', { as: host });
  await button(page, 'Teams').click();
  await button(page, 'New team').click();
  await field(page, 'Team name').fill('The Quizzly Bears!');
  await expect(button(page.getByRole('dialog'), 'Quizzly Bears')).toBeVisible();

  await field(page, 'Team name').fill('quizzly bears');
  await field(page, "Captain's nickname").fill('Skip');
  await button(page, 'Save').click();
  await expect(shown(page, 'You already have a team called quizzly bears')).toBeVisible();
  await expectAccessible(page);

  await test.step("the browser's Back and Reload ask before what was typed is lost", async () => {
    for (let press = 0; press < 2; press += 1) {
      await pressBack(page);
      await expect(button(page, 'Keep editing')).toBeVisible();
      await expect(page).toHaveURL('/app/teams');
    }
    await button(page, 'Keep editing').click();
    await expect(button(page, 'Keep editing')).toBeHidden();
    const asked = page.waitForEvent('dialog');
    await page.evaluate(() => void setTimeout(() => location.reload()));
    await (await asked).dismiss();
  });

  await field(page, 'Team name').fill('Café Society');
  await button(page, 'Save').click();
  await expect(shown(page, 'Captain Skip')).toBeVisible();
  await expect(button(page, 'New team')).toBeFocused();
  await field(page, 'Search teams').fill('cafe');
  await expect(shown(page, 'Quizzly Bears')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'More for Café Society').click();
  await page.getByRole('button', { name: /^Archive/ }).click();
  await expect(shown(page, 'No team matches')).toBeVisible();
  await page.getByRole('tab', { name: 'Archived' }).click();
  await button(page, 'More for Café Society').click();
  await button(page, 'Restore').click();
  await expect.poll(async () => (await host.get('/teams')).total).toBe(2);

  await button(page, 'New team').click();
  await field(page, 'Team name').fill('Second Thoughts');
  await pressBack(page);
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/\/app\/?$/);
  await expect(button(page, 'New league')).toBeVisible();
});

test('a blocked delete leads to a merge, in which the owner picks the round that counts', async ({ host, open }) => {
  const event = await playNight(host, { 'Quizzly Bears': 4, 'The Quizzly Bears!': 9, Owls: 6 });
  const page = await open('/app/teams', { as: host });
  await button(page, 'More for The Quizzly Bears!').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete The Quizzly Bears!?' }), 'Delete').click();
  await button(page, 'Merge into another team').click();
  await button(page, 'Quizzly Bears').click();

  await expect(page.getByRole('radio', { name: '4 from Quizzly Bears' })).toBeChecked();
  await page.getByRole('radio', { name: '9 from The Quizzly Bears!' }).click();
  await expectAccessible(page);
  await button(page, 'Merge').click();
  await expect(shown(page, '2 teams')).toBeVisible();
  const { items } = await host.get(`/events/${event.id}/rankings`);
  expect(items.map((row) => `${row.name} ${row.total}`)).toEqual(['Quizzly Bears 9', 'Owls 6']);
});

import { button, expect, expectAccessible, field, shown, test } from '../support/journey.js';

test('a taken name is refused beside its field, and what was typed is kept', async ({ host, open }) => {
  await host.post('/teams', { name: 'Corner Table' });
  const page = await open('/app/teams', { as: host });
  await button(page, 'New team').click();
  await expect(field(page, 'Team name')).toBeFocused();
  await field(page, 'Team name').fill('corner table');
  await field(page, "Captain's nickname").fill('Skip');
  await button(page, 'Save').click();
  await expect(shown(page, 'You already have a team called corner table')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();

  await field(page, 'Team name').fill('Window Seat');
  await button(page, 'Save').click();
  await expect(shown(page, 'Captain Skip')).toBeVisible();
});

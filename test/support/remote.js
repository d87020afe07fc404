import { TV, button, expect } from './journey.js';
import { pairPage } from './slides.js';

export const remotePath = (event) => `/app/events/${event.id}/remote`;

export const currentSlide = (phone) => phone.getByRole('region', { name: 'Current slide' });

/** A paired TV and a phone that drives it. `tvUrl` is for a TV that reaches the server another way. */
export async function openRoom(open, host, event, tvUrl = host.url) {
  const [tv, phone] = await Promise.all([open(`${tvUrl}/tv`, { on: TV }), open(remotePath(event), { as: host })]);
  await pairPage(tv, host, event.id);
  await expect(button(phone, 'Next')).toBeEnabled();
  return { tv, phone };
}

export async function jumpTo(phone, section, slide) {
  await button(phone, 'Jump to slide').click();
  await phone.getByRole('radio', { name: section }).click();
  await phone.getByRole('dialog').getByRole('button', { name: slide }).click();
}

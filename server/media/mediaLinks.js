import { timingSafeEqual } from 'node:crypto';
import { DAY } from '@tallyho/rules/time';

/** A private image's path on this server. It stays the same all day, so browsers cache it, and lasts a day more. */
export function mediaLink({ clock, sign }, imageKey) {
  if (!imageKey) return null;
  const expires = (Math.floor(clock().getTime() / DAY) + 2) * DAY;
  return `/media/${imageKey}?expires=${expires}&signature=${sign('media', imageKey, expires)}`;
}

/** The milliseconds for which a link still holds: none if it has expired, or was not made here. */
export function linkLifetime({ clock, sign }, imageKey, { expires, signature }) {
  const [given, expected] = [Buffer.from(signature), Buffer.from(sign('media', imageKey, expires))];
  const isOurs = given.length === expected.length && timingSafeEqual(given, expected);
  return isOurs ? Math.max(0, expires - clock().getTime()) : 0;
}

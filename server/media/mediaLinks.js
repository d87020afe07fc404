import { DAY } from '@tallyho/rules/time';

/** A private image's path on this server. It stays the same all day, so browsers cache it, and lasts a day more. */
export function mediaLink({ clock, sign }, imageKey) {
  if (!imageKey) return null;
  const expires = (Math.floor(clock().getTime() / DAY) + 2) * DAY;
  return `/media/${imageKey}?expires=${expires}&signature=${sign('media', imageKey, expires)}`;
}

/**
 * Wall clock: `{date, time}` as YYYY-MM-DD and HH:mm, on the clock of the pub's wall. It is read from the digits of a
 * formatted date. Day.js's time zones need `formatToParts` and `toLocaleString`, which are not dependable on phones.
 */
import { DAY } from './time.js';

const IN_DIGITS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};
const USUAL_TIME = '20:00';

const formats = new Map();

export function wallClockOf({ startsAt, timeZone }) {
  // Making a formatter costs far more than using one. Zones ignore letter case, so their spellings share one.
  const zone = timeZone?.toLowerCase();
  if (!formats.has(zone)) formats.set(zone, new Intl.DateTimeFormat('en-GB', { ...IN_DIGITS, timeZone }));
  const [day, month, year, hour, minute] = formats.get(zone).format(new Date(startsAt)).match(/\d+/g);
  // Android may call the hour after midnight 24, whichever cycle is asked for.
  return { date: `${year}-${month}-${day}`, time: `${hour.replace('24', '00')}:${minute}` };
}

const asIfUtc = ({ date, time }) => Date.parse(`${date}T${time}:00Z`);

/** When that wall clock shows. An hour that comes twice is its first, and one that is skipped moves on an hour. */
export function startOf(wallClock, timeZone) {
  const shownAt = (startsAt) => asIfUtc(wallClockOf({ startsAt, timeZone }));
  const wanted = asIfUtc(wallClock);
  const byNearbyOffsets = [wanted - DAY, wanted + DAY].map((nearby) => wanted - (shownAt(nearby) - nearby));
  return new Date(byNearbyOffsets.find((start) => shownAt(start) === wanted) ?? byNearbyOffsets[0]).toISOString();
}

const addDays = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/** Tonight, or tomorrow night once it is too late for that. */
export function nextEvening(timeZone, now) {
  const { date, time } = wallClockOf({ startsAt: now, timeZone });
  return startOf({ date: addDays(date, time < USUAL_TIME ? 0 : 1), time: USUAL_TIME }, timeZone);
}

/** The same weekday and wall-clock time a week after an event, or as many weeks as it takes not to be in the past. */
export function nextWeek(event, now) {
  const { date, time } = wallClockOf(event);
  const today = wallClockOf({ ...event, startsAt: now }).date;
  const weeks = Math.max(1, Math.ceil((Date.parse(today) - Date.parse(date)) / (7 * DAY)));
  return startOf({ date: addDays(date, 7 * weeks), time }, event.timeZone);
}

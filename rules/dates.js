// Dates as people read them, the same on screens, public pages and paper.
import { wallClockOf } from './wallClock.js';

// Only digits come from Intl: on an iPhone it mislabels the parts of a date that has words in it.
function partsOf(startsAt, timeZone) {
  const { date, time } = wallClockOf({ startsAt, timeZone });
  const [weekday, day, month, year] = new Date(date).toUTCString().split(/,? /);
  return { weekday, day: Number(day), month, year, time };
}

/** "Sun 17 Jan, 19:30" on the pub's own clock, with the year when it is not this one. */
export function formatStart({ startsAt, timeZone }, now = Date.now()) {
  const { weekday, day, month, year, time } = partsOf(startsAt, timeZone);
  const otherYear = year === partsOf(now, timeZone).year ? '' : ` ${year}`;
  return `${weekday} ${day} ${month}${otherYear}, ${time}`;
}

/** "Sun 17 Jan 2027" on the pub's own calendar. */
export function formatNight({ startsAt, timeZone }) {
  const { weekday, day, month, year } = partsOf(startsAt, timeZone);
  return `${weekday} ${day} ${month} ${year}`;
}

/** "17 Jan 2027" for a YYYY-MM-DD date. */
export function formatDate(date) {
  const { day, month, year } = partsOf(date, 'UTC');
  return `${day} ${month} ${year}`;
}

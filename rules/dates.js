// Dates as people read them, the same on screens, public pages and paper.

const formats = new Map();

// Making a formatter costs far more than using one.
function partsOf(time, timeZone) {
  if (!formats.has(timeZone)) {
    const day = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' };
    const clock = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
    formats.set(timeZone, new Intl.DateTimeFormat('en-GB', { ...day, ...clock, timeZone }));
  }
  const parts = formats.get(timeZone).formatToParts(new Date(time));
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]));
}

/** "Sun 17 Jan, 19:30" on the pub's own clock, with the year when it is not this one. */
export function formatStart({ startsAt, timeZone }, now = Date.now()) {
  const { weekday, day, month, year, hour, minute } = partsOf(startsAt, timeZone);
  const otherYear = year === partsOf(now, timeZone).year ? '' : ` ${year}`;
  return `${weekday} ${day} ${month}${otherYear}, ${hour}:${minute}`;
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

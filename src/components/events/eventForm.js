// An event as its forms hold it: a wall clock in place of `startsAt`, and points as typed text.
import { eventProblems } from '@tallyho/rules/events';
import { formatPoints, parsePoints } from '@tallyho/rules/points';
import { problemsOf } from '@tallyho/rules/problems';
import { nextEvening, startOf, wallClockOf } from '@tallyho/rules/wallClock';

const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "New York time", for a zone other than this device's. */
export const otherZoneName = (timeZone) =>
  timeZone !== deviceTimeZone() && `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;

export const blankEvent = (user) => ({
  title: '',
  venueName: '',
  startsAt: nextEvening(deviceTimeZone(), Date.now()),
  timeZone: deviceTimeZone(),
  leagueId: null,
  scoringMode: user.defaultScoringMode,
  defaultPoints: user.defaultPoints,
});

export function valuesOf(event) {
  const { title, venueName, timeZone, leagueId, scoringMode } = event;
  const defaultPoints = formatPoints(event.defaultPoints);
  return { title, venueName, ...wallClockOf(event), timeZone, leagueId, scoringMode, defaultPoints };
}

export const checkValues = (values) => ({
  ...eventProblems({ ...values, defaultPoints: parsePoints(values.defaultPoints) }),
  ...problemsOf({
    date: !/^(19|2\d)\d\d-/.test(values.date) && 'Choose the date',
    time: !values.time && 'Choose the time',
  }),
});

export const eventOf = ({ date, time, defaultPoints, ...fields }) => ({
  ...fields,
  startsAt: startOf({ date, time }, fields.timeZone),
  defaultPoints: parsePoints(defaultPoints),
});

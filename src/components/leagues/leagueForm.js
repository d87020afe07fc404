// Between a League and the text in its form's fields.
import { parsePoints } from '@tallyho/rules/points';
import dayjs from 'dayjs';

const SEASON_MONTHS = 3;

const asDate = (day) => day.format('YYYY-MM-DD');

export const formValuesOf = (league = {}) => ({
  name: league.name ?? '',
  seasonStart: league.seasonStart ?? asDate(dayjs()),
  seasonEnd: league.seasonEnd ?? asDate(dayjs().add(SEASON_MONTHS, 'month').subtract(1, 'day')),
  rankingRule: league.rankingRule ?? 'totalPoints',
  bestOf: String(league.bestOf ?? ''),
  placePoints: league.placePoints?.join(', ') ?? '',
  attendancePoints: String(league.attendancePoints || ''),
});

export function leagueOf({ bestOf, placePoints, attendancePoints, ...values }) {
  const places = values.rankingRule === 'placementPoints' && placePoints.match(/[^\s,;]+/g);
  return {
    ...values,
    bestOf: parsePoints(bestOf),
    placePoints: places ? places.map(parsePoints) : null,
    attendancePoints: parsePoints(attendancePoints) ?? 0,
  };
}

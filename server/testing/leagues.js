export const WINTER_LEAGUE = {
  name: 'Winter League',
  seasonStart: '2025-01-01',
  seasonEnd: '2025-03-31',
  rankingRule: 'totalPoints',
};

export const createLeague = (host, fields) => host.post('/leagues', { ...WINTER_LEAGUE, ...fields });

/** The start of a week's quiz in that season, from week 0. */
export const thursday = (week) => new Date(Date.UTC(2025, 0, 2 + 7 * week, 20)).toISOString();

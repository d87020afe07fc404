import { leagueProblems } from '@tallyho/rules/leagues';
import { leadOf, nightsOfTeam, rankLeague, seasonRace } from '@tallyho/rules/standings';
import { conflict, refuseProblems } from '../../server/core/errors.js';
import { asList } from '../../server/core/records.js';
import { all, completedNights, create, linkOf, now, pageOf } from './records.js';

const DEFAULTS = { bestOf: null, placePoints: null, attendancePoints: 0, status: 'active' };

function checked(league) {
  refuseProblems(leagueProblems(league));
  return league;
}

const eventsOf = (account, league) => all(account, 'event').filter((event) => event.leagueId === league.id);

export const seasonOf = (account, league) => ({
  league,
  teams: all(account, 'team').map(({ id, name, colour }) => ({ teamId: id, name, colour })),
  nights: completedNights(account)
    .filter((event) => event.leagueId === league.id)
    .map(({ id, title, startsAt, timeZone, publishedAt, publicSlug, rankings }) => {
      return { id, title, startsAt, timeZone, publicSlug: publishedAt && publicSlug, results: rankings };
    }),
});

export const leagueRoutes = {
  'GET /leagues'({ account, query }) {
    const leagues = all(account, 'league')
      .filter(({ status }) => status === (query.get('status') ?? status))
      .sort((a, b) => a.status.localeCompare(b.status) || b.seasonStart.localeCompare(a.seasonStart))
      .map((league) => ({
        ...league,
        eventCount: eventsOf(account, league).filter(({ status }) => status !== 'cancelled').length,
        lead: leadOf(rankLeague(seasonOf(account, league))),
      }));
    return pageOf(leagues, query);
  },

  'POST /leagues 201'({ account, body }) {
    const own = { ownerId: account.user.id, publicSlug: null, publishedAt: null, createdAt: now() };
    return create(account, 'league', body, () => checked({ ...DEFAULTS, ...body, ...own }));
  },

  'GET /leagues/:league': ({ league }) => league,
  'PATCH /leagues/:league': ({ league, body }) => Object.assign(league, checked({ ...league, ...body })),

  'DELETE /leagues/:league'({ account, league }) {
    if (seasonOf(account, league).nights.length > 0) throw conflict('league_has_results', 'It can only be archived');
    for (const event of eventsOf(account, league)) event.leagueId = null;
    account.league.delete(league.id);
  },

  'GET /leagues/:league/standings'({ account, league }) {
    const season = seasonOf(account, league);
    return { ...asList(rankLeague(season)), nightCount: season.nights.length, url: linkOf('l', league).url };
  },

  'GET /leagues/:league/race': ({ account, league }) => seasonRace(seasonOf(account, league)),
  'GET /leagues/:league/teams/:team/nights': ({ account, league, team }) =>
    asList(nightsOfTeam(seasonOf(account, league), team.id)),
};

import { nightsOfTeam, seasonRace } from '@tallyho/rules/standings';
import { sendCsv } from '../core/csv.js';
import { asList } from '../core/records.js';
import { forAccount } from '../core/routeOptions.js';
import { leagueLink } from '../sharing/publicLinks.js';
import { getTeam } from '../teams/teams.js';
import { getLeague } from './leagues.js';
import { loadSeason } from './seasons.js';
import { leagueStandings, leagueTables } from './standings.js';

export default async function standingsRoutes(app, deps) {
  const { db } = deps;
  const leagueOf = ({ caller, params }) => getLeague(db, caller.userId, params.id);
  const seasonOf = async (request) => loadSeason(db, (await leagueOf(request)).id);

  app.get('/leagues/:id/standings', forAccount("Read a league's table"), async (request) => {
    const league = await leagueOf(request);
    const { items, nightCount } = (await leagueTables(db, [league.id])).get(league.id);
    return { ...asList(items), nightCount, url: leagueLink(deps, league).url };
  });

  app.get('/leagues/:id/standings.csv', forAccount("Export a league's table"), async (request, reply) => {
    const standings = await leagueStandings(db, (await leagueOf(request)).id);
    const rows = standings.map((row) => [row.rank, row.name, row.eventsPlayed, row.wins, row.points]);
    return sendCsv(reply, 'standings.csv', [[['Rank', 'Team', 'Played', 'Won', 'Points'], ...rows]]);
  });

  app.get('/leagues/:id/race', forAccount("Read how the top teams' points grew"), async (request) =>
    seasonRace(await seasonOf(request)),
  );

  app.get(
    '/leagues/:id/teams/:teamId/nights',
    forAccount("List a team's nights in a league, and which of them count"),
    async (request) => {
      const team = await getTeam(db, request.caller.userId, request.params.teamId);
      return asList(nightsOfTeam(await seasonOf(request), team.id));
    },
  );
}

import { idParams } from '../core/shapes.js';
import { getLeague } from './leagues.js';
import { leagueStandings } from './standings.js';

const config = { access: 'account' };

export default async function standingsRoutes(app, { db }) {
  app.get(
    '/leagues/:id/standings',
    { config, schema: { summary: "Read a league's table", params: idParams } },
    async ({ caller, params }) => {
      const items = await leagueStandings(db, (await getLeague(db, caller.userId, params.id)).id);
      return { items, total: items.length };
    },
  );
}

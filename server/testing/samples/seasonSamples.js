import { randomUUID } from 'node:crypto';
import { FONTS } from '../../sharing/fonts.js';
import { WINTER_LEAGUE, createLeague } from '../leagues.js';

const ofLeague = ({ league }) => ({ at: [league.id] });
const ofRegular = ({ draft }) => ({ at: [draft.teams[0].teamId] });

/** The hardest merge there is: two teams that both played every night of the season. */
async function twoRegulars({ host }) {
  const { items } = await host.get('/teams');
  const [duplicate, survivor] = items.sort((a, b) => b.eventsPlayed - a.eventsPlayed);
  return [[duplicate.id], { intoId: survivor.id }];
}

export const SEASON_SAMPLES = {
  'GET /leagues': () => ({}),
  'POST /leagues': () => ({ body: WINTER_LEAGUE }),
  'GET /leagues/:id': ofLeague,
  'PATCH /leagues/:id': (account) => ({ ...ofLeague(account), body: { rankingRule: 'placementPoints' } }),
  'DELETE /leagues/:id': async ({ host }) => ofLeague({ league: await createLeague(host) }),
  'GET /leagues/:id/standings': ofLeague,
  'GET /leagues/:id/standings.csv': ofLeague,
  'GET /leagues/:id/race': ofLeague,
  'GET /leagues/:id/teams/:teamId/nights': ({ league, draft }) => ({ at: [league.id, draft.teams[0].teamId] }),
  'GET /l/:publicSlug': ({ slugs }) => ({ at: [slugs.league] }),
  'GET /fonts/:file': () => ({ at: [FONTS[0].file] }),
  'DELETE /leagues/:id/publish': ofLeague,
  'POST /leagues/:id/publish': ofLeague,

  'GET /teams': () => ({}),
  'POST /teams': () => ({ body: { name: randomUUID() } }),
  'GET /teams/:id': ofRegular,
  'PATCH /teams/:id': (account) => ({ ...ofRegular(account), body: { name: randomUUID() } }),
  'DELETE /teams/:id': async ({ host }) => ({ at: [(await host.post('/teams', { name: randomUUID() })).id] }),
  'GET /teams/:id/merge': (account) => twoRegulars(account).then(([at, query]) => ({ at, query })),
  'POST /teams/:id/merge': (account) => twoRegulars(account).then(([at, body]) => ({ at, body })),
};

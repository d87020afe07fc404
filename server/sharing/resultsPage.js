import { isRoundMarked } from '@tallyho/rules/marking';
import { SEPARATION_LABELS } from '@tallyho/rules/rankings';
import { GRAPHIC_SIZES, podiumOf } from '@tallyho/rules/sharing';
import { headline } from '@tallyho/rules/story';
import { sql } from 'kysely';
import { loadNight } from './nightResults.js';
import { resultsLink } from './publicLinks.js';
import { renderPage } from './renderPage.js';

/** The graphic that a published night's link unfurls with: the square one, or else the story. */
export const findPublicGraphic = (db, publicSlug) =>
  db
    .selectFrom('currentShareAssets')
    .innerJoin('events', 'events.id', 'eventId')
    .select(['imageKey', 'format', 'resultsVersion'])
    .where('publicSlug', '=', publicSlug)
    .where('publishedAt', 'is not', null)
    .orderBy('format')
    .executeTakeFirst();

const findPublicLeague = (db, leagueId) =>
  db
    .selectFrom('leagues')
    .select(['name', 'publicSlug'])
    .where('id', '=', leagueId)
    .where('publishedAt', 'is not', null)
    .executeTakeFirst();

async function stampOf({ db }, publicSlug) {
  const { rows } = await sql`select * from results_page_stamp(${publicSlug})`.execute(db);
  return rows[0];
}

async function render(deps, { id }) {
  const { event, rankings } = await loadNight(deps, id);
  const { url } = resultsLink(deps, event);
  const graphic = await findPublicGraphic(deps.db, event.publicSlug);
  return renderPage('results', {
    title: `${event.title} results · ${event.venueName}`,
    unfurl: {
      url,
      description: headline(event, rankings),
      // Chat apps remember a picture by its address.
      image: graphic && { url: `${url}/graphic?v=${graphic.resultsVersion}`, ...GRAPHIC_SIZES[graphic.format] },
    },
    event,
    podium: podiumOf(rankings),
    rows: rankings.map((row) => ({ ...row, note: SEPARATION_LABELS[row.separatedBy] })),
    rounds: event.rounds
      .map((round, index) => ({ ...round, index }))
      .filter(({ index }) => isRoundMarked(rankings, index)),
    league: await findPublicLeague(deps.db, event.leagueId),
  });
}

export const resultsPage = { stampOf, render };

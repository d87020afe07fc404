import { formatStart } from '@tallyho/rules/dates';
import { formatSeason, ruleSentence } from '@tallyho/rules/leagues';
import { formatLead, leadOf, rankLeague } from '@tallyho/rules/standings';
import { countOf } from '@tallyho/rules/text';
import { sql } from 'kysely';
import { loadSeason } from '../leagues/seasons.js';
import { leagueLink } from './publicLinks.js';
import { renderPage } from './renderPage.js';

async function stampOf({ db, clock }, publicSlug) {
  const { rows } = await sql`select * from league_page_stamp(${publicSlug}, ${clock()})`.execute(db);
  return rows[0];
}

async function render(deps, { id, nextEventId }) {
  const season = await loadSeason(deps.db, id);
  const next = await deps.db.selectFrom('events').selectAll().where('id', '=', nextEventId).executeTakeFirst();
  const { league, nights } = season;
  const rows = rankLeague(season);
  const lead = leadOf(rows);
  return renderPage('league', {
    title: `${league.name} table`,
    unfurl: {
      url: leagueLink(deps, league).url,
      description: lead ? `${formatLead(lead)} after ${countOf(nights.length, 'night')}.` : formatSeason(league),
    },
    league: { name: league.name, season: formatSeason(league), rule: ruleSentence(league), nightCount: nights.length },
    rows,
    next: next && { venueName: next.venueName, start: formatStart(next, deps.clock()) },
    nights: nights.filter((night) => night.publicSlug).reverse(),
  });
}

export const leaguePage = { stampOf, render };

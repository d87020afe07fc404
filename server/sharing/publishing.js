import { changeEvent } from '../events/changeEvent.js';
import { requireCompleted } from '../events/refusals.js';
import { getLeague } from '../leagues/leagues.js';
import { leagueLink, resultsLink } from './publicLinks.js';

async function publish({ db, clock }, table, record, link) {
  const columns = { publicSlug: link.publicSlug, publishedAt: record.publishedAt ?? clock() };
  await db.updateTable(table).set(columns).where('id', '=', record.id).execute();
  return link;
}

async function unpublish({ db }, table, record, link) {
  await db.updateTable(table).set({ publishedAt: null }).where('id', '=', record.id).execute();
  return link;
}

export const publishEvent = (deps, eventId) =>
  changeEvent(deps, eventId, (locked, event) =>
    publish(locked, 'events', requireCompleted(event), resultsLink(deps, event)),
  );

export const unpublishEvent = (deps, eventId) =>
  changeEvent(deps, eventId, (locked, event) => unpublish(locked, 'events', event, resultsLink(deps, event)));

export async function publishLeague(deps, ownerId, leagueId) {
  const league = await getLeague(deps.db, ownerId, leagueId);
  return publish(deps, 'leagues', league, leagueLink(deps, league));
}

export async function unpublishLeague(deps, ownerId, leagueId) {
  const league = await getLeague(deps.db, ownerId, leagueId);
  return unpublish(deps, 'leagues', league, leagueLink(deps, league));
}

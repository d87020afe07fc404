/**
 * Account: `{user, league, team, question, event, round}`, the last five being Maps by id. An event also has
 * its `night`, which no answer shows: `{teams, questions, entries, held, history, revision, shareAssets}`.
 */
import { randomUUID } from 'node:crypto';
import { rankEvent } from '@tallyho/rules/rankings';
import { notFound } from '../../server/core/errors.js';

export const SERVER_URL = 'http://localhost';

export const createStore = () => ({
  accounts: new Map(),
  tokens: new Map(),
  codes: new Map(),
  pairings: [],
  mails: [],
});

export const now = () => new Date().toISOString();
export const pick = (record, ...fields) => Object.fromEntries(fields.map((field) => [field, record[field]]));
export const all = (account, kind) => [...account[kind].values()];

export function pageOf(items, query) {
  const offset = Number(query.get('offset'));
  return { items: items.slice(offset, offset + Number(query.get('limit') ?? Infinity)), total: items.length };
}

export function recordOf(account, kind, id) {
  if (!account[kind].has(id)) throw notFound(kind);
  return account[kind].get(id);
}

/** Stores what `build()` gives, unless a retry brings an id that is stored already. */
export function create(account, kind, { id = randomUUID() }, build) {
  if (!account[kind].has(id)) account[kind].set(id, { ...build(), id });
  return account[kind].get(id);
}

export function linkOf(prefix, { id }) {
  const publicSlug = id.replaceAll('-', '').slice(0, 16);
  return { publicSlug, url: `${SERVER_URL}/${prefix}/${publicSlug}` };
}

export const imageUrlOf = (imageKey) => imageKey && `/media/${imageKey}`;

function eventQuestion(account, night, id) {
  const { ownerId, tags, aiNote, source, updatedAt, ...kept } = night.questions.get(id) ?? account.question.get(id);
  return { ...kept, imageUrl: imageUrlOf(kept.imageKey), correction: null };
}

/** An event as the API gives it, with its rounds, their questions and its teams. */
export const wholeEvent = (account, { night, ...event }) => ({
  ...event,
  leagueName: account.league.get(event.leagueId)?.name ?? null,
  coHostIds: [],
  rounds: all(account, 'round')
    .filter((round) => round.eventId === event.id)
    .sort((a, b) => a.index - b.index)
    .map((round) => ({ ...round, questions: round.questionIds.map((id) => eventQuestion(account, night, id)) })),
  teams: night.teams.map((place) => {
    const { name, colour } = account.team.get(place.teamId);
    return { ...place, name, colour };
  }),
});

export const entriesOf = (event) => [...event.night.entries.values()];
export const rankingsOf = (account, event) => rankEvent(wholeEvent(account, event), entriesOf(event));

/** The account's events, earliest first, each whole and with its `entries` and `rankings`. */
export const diaryOf = (account) =>
  all(account, 'event')
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt))
    .map((event) => ({
      ...wholeEvent(account, event),
      entries: entriesOf(event),
      rankings: rankingsOf(account, event),
    }));

export const completedNights = (account) => diaryOf(account).filter((event) => event.status === 'completed');

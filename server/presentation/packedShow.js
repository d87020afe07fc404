import { rankingsNeeded } from '@tallyho/rules/cues';
import { buildDeck } from '@tallyho/rules/deck';
import { voidedIdsOf } from '@tallyho/rules/presentation';
import { rankEvent } from '@tallyho/rules/rankings';
import { stepOnScreen, visibleSlide } from '@tallyho/rules/slides';
import { HOUR } from '@tallyho/rules/time';
import { LRUCache } from 'lru-cache';
import { loadEvent } from '../events/loadEvent.js';
import { leagueStandings } from '../leagues/standings.js';
import { loadEntries } from '../scores/loadEntries.js';
import { loadScoredNight } from '../scores/scoredNights.js';

// Picture links last a day at least, and a display may be left on for longer.
const EVENT_KEPT_FOR = 12 * HOUR;

function forTheRoom({ rounds, teams, ...event }) {
  const asShown = ({ alternatives, sourceNote, difficulty, status, imageKey, ...question }) => question;
  return {
    ...event,
    rounds: rounds.map(({ eventId, questionIds, questions, ...round }) => ({
      ...round,
      questions: questions.map(asShown),
    })),
    teams: teams.map(({ teamId, name, colour }) => ({ teamId, name, colour })),
  };
}

const latelyUnpacked = new LRUCache({
  max: 10,
  memoMethod(bytes) {
    const event = JSON.parse(bytes);
    return { event, deck: buildDeck(event) };
  },
});

/**
 * A room's Show, kept small between commands. The event is held as bytes, since as objects a thousand of them would
 * double the process. Of the marks it holds only the table on screen.
 */
export class PackedShow {
  #eventBytes = null;
  #loadedAt = 0;
  #voidedIds = null;
  #table = null;
  #deps;
  #eventId;

  constructor(deps, eventId) {
    this.#deps = deps;
    this.#eventId = eventId;
  }

  /** The Show, after loading any of `{event, voids, scores}` that has changed. A later call makes up for a failure. */
  async unpack(changed = {}) {
    const { db, clock, publicUrl } = this.#deps;
    if (changed.event || clock() - this.#loadedAt > EVENT_KEPT_FOR) this.#eventBytes = null;
    if (changed.event || changed.scores) this.#table = null;
    if (changed.voids) this.#voidedIds = null;

    if (!this.#eventBytes) {
      this.#eventBytes = Buffer.from(JSON.stringify(forTheRoom(await loadEvent(this.#deps, this.#eventId))));
      this.#loadedAt = clock();
    }
    this.#voidedIds ??= voidedIdsOf(await loadEntries(db, this.#eventId, { kind: 'void' }));

    const { event, deck } = latelyUnpacked.memo(this.#eventBytes);
    const resultsUrl = deck.at(-1).kind === 'results' ? `${publicUrl}/r/${event.publicSlug}` : null;
    return { event, deck, voidedIds: this.#voidedIds, rankingsAfter: () => this.#table.rows, resultsUrl };
  }

  /** What the room may see in a state, after loading the table that it needs. */
  async slideOf(show, state) {
    const { db } = this.#deps;
    const needed = rankingsNeeded(show, state);
    if (!needed) this.#table = null;
    else if (!this.#table || this.#table.roundCount !== needed.roundCount) {
      const { entries } = await loadScoredNight(db, this.#eventId);
      this.#table = { ...needed, rows: rankEvent(show.event, entries, needed) };
    }
    const isLeague = stepOnScreen(show, state).kind === 'league';
    return visibleSlide({ ...show, leagueRows: isLeague ? await leagueStandings(db, show.event.leagueId) : [] }, state);
  }
}

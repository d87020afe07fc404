import { rankingsNeeded } from '@tallyho/rules/cues';
import { buildDeck } from '@tallyho/rules/deck';
import { voidedIdsOf } from '@tallyho/rules/presentation';
import { rankEvent } from '@tallyho/rules/rankings';
import { stepOnScreen } from '@tallyho/rules/slides';
import { HOUR } from '@tallyho/rules/time';
import { loadEvent } from '../events/loadEvent.js';
import { leagueStandings } from '../leagues/standings.js';
import { loadEntries } from '../scores/loadEntries.js';

// Picture links last a day at least, and a display may be left on for longer.
const EVENT_KEPT_FOR = 12 * HOUR;

/** A room's Show. To stay small it keeps no marks, only the one table that the slide on screen needs. */
export class RoomShow {
  event = null;
  deck = null;
  voidedIds = null;
  leagueRows = null;
  resultsUrl = null;
  #ranked = null;
  #loadedAt = 0;
  #deps;
  #eventId;

  constructor(deps, eventId) {
    this.#deps = deps;
    this.#eventId = eventId;
  }

  rankingsAfter = () => this.#ranked.rows;

  /** Loads what has changed: any of `{event, voids, scores}`. After a failure, the next call makes up for it. */
  async update(changed) {
    const { db, clock, publicUrl } = this.#deps;
    if (changed.event || clock() - this.#loadedAt > EVENT_KEPT_FOR) this.event = null;
    if (changed.event || changed.scores) this.#ranked = null;
    if (changed.voids) this.voidedIds = null;

    if (!this.event) {
      this.event = await loadEvent(this.#deps, this.#eventId);
      this.#loadedAt = clock();
      this.deck = buildDeck(this.event);
      this.resultsUrl = this.deck.at(-1).kind === 'results' ? `${publicUrl}/r/${this.event.publicSlug}` : null;
    }
    this.voidedIds ??= voidedIdsOf(await loadEntries(db, this.#eventId, { kind: 'void' }));
  }

  /** Loads the table that a state shows, if any. */
  async prepare(state) {
    const { db } = this.#deps;
    const needed = rankingsNeeded(this, state);
    if (!needed) this.#ranked = null;
    else if (!this.#ranked || this.#ranked.roundCount !== needed.roundCount) {
      this.#ranked = { ...needed, rows: rankEvent(this.event, await loadEntries(db, this.#eventId), needed) };
    }
    const isLeague = stepOnScreen(this, state).kind === 'league';
    this.leagueRows = isLeague ? await leagueStandings(db, this.event.leagueId) : null;
  }
}

import { deflateSync, inflateSync } from 'node:zlib';
import { rankingsNeeded } from '@tallyho/rules/cues';
import { buildDeck } from '@tallyho/rules/deck';
import { applyCommand, relocate, voidedIdsOf } from '@tallyho/rules/presentation';
import { rankEvent } from '@tallyho/rules/rankings';
import { stepOnScreen, visibleSlide } from '@tallyho/rules/slides';
import { HOUR } from '@tallyho/rules/time';
import { loadEvent } from '../events/loadEvent.js';
import { leagueStandings } from '../leagues/standings.js';
import { loadEntries } from '../scores/loadEntries.js';
import { loadScoredNight } from '../scores/scoredNights.js';

// Picture links last a day at least, and a display may be left on for longer.
const EVENT_KEPT_FOR = 12 * HOUR;

function forTheRoom({ rounds, teams, ...event }) {
  const asShown = ({ alternatives, sourceNote, difficulty, status, imageKey, ...question }) => question;
  return {
    rounds: rounds.map(({ eventId, questionIds, questions, ...round }) => ({
      questions: questions.map(asShown),
      ...round,
    })),
    teams: teams.map(({ teamId, name, colour }) => ({ teamId, name, colour })),
    ...event,
  };
}

/**
 * A room's Show, kept small between commands. The event is held compressed, since as objects a thousand of them would
 * double the process. Of the marks it holds only one table.
 *
 * Screen: `{state, slide, slideCount}`, a presentation state and what the room may see in it.
 */
export class PackedShow {
  /** The event's, as last loaded. */
  status = null;
  #eventBytes = null;
  #loadedAt = 0;
  #voidedIds = null;
  #table = null;
  #prepared = null;
  #deps;
  #eventId;

  constructor(deps, eventId) {
    this.#deps = deps;
    this.#eventId = eventId;
  }

  /** Loads any of `{event, voids, scores}` that has changed. A later call makes up for a failure. */
  async load(changed = {}) {
    const { db, clock } = this.#deps;
    if (changed.event || clock() - this.#loadedAt > EVENT_KEPT_FOR) this.#eventBytes = null;
    if (changed.event || changed.scores) this.#table = null;
    if (changed.voids) this.#voidedIds = null;
    if (changed.scores || !this.#eventBytes || !this.#voidedIds) this.#prepared = null;

    if (!this.#eventBytes) {
      const event = await loadEvent(this.#deps, this.#eventId);
      this.status = event.status;
      // Copied, since zlib's answer is a view of a much larger buffer.
      this.#eventBytes = new Uint8Array(deflateSync(JSON.stringify(forTheRoom(event))));
      this.#loadedAt = clock();
    }
    this.#voidedIds ??= voidedIdsOf(await loadEntries(db, this.#eventId, { kind: 'void' }));
  }

  /** The screen of a stored state, whose slide may have moved in the deck. */
  screenAt(state) {
    const show = this.#unpack();
    return this.#screen(show, relocate(show, state));
  }

  /** The screen that a command leads to, or null for one that is out of range. */
  async screenAfter(state, command) {
    await this.load();
    if (command.cmd === 'next' && this.#prepared?.after === state) return this.#prepared.screen;
    const show = this.#unpack();
    // Which podium places are skipped depends on the table.
    await this.#loadTable(show, state);
    const next = applyCommand(show, state, command, Date.now());
    return next && this.#screen(show, next);
  }

  /** Works out Next while the host is still talking, so that not even a table keeps the room waiting. */
  async prepareNext(state) {
    this.#prepared = { after: state, screen: await this.screenAfter(state, { cmd: 'next' }) };
  }

  #unpack() {
    const event = JSON.parse(inflateSync(this.#eventBytes));
    const deck = buildDeck(event);
    const resultsUrl = deck.at(-1).kind === 'results' ? `${this.#deps.publicUrl}/r/${event.publicSlug}` : null;
    return { event, deck, voidedIds: this.#voidedIds, rankingsAfter: () => this.#table.rows, resultsUrl };
  }

  async #screen(show, state) {
    await this.#loadTable(show, state);
    const isLeague = stepOnScreen(show, state).kind === 'league';
    const leagueRows = isLeague ? await leagueStandings(this.#deps.db, show.event.leagueId) : [];
    return { state, slide: visibleSlide({ leagueRows, ...show }, state), slideCount: show.deck.length };
  }

  async #loadTable(show, state) {
    const needed = rankingsNeeded(show, state);
    if (!needed) this.#table = null;
    else if (!this.#table || this.#table.roundCount !== needed.roundCount) {
      const { entries } = await loadScoredNight(this.#deps.db, this.#eventId);
      this.#table = { roundCount: needed.roundCount, rows: rankEvent(show.event, entries, needed) };
    }
  }
}

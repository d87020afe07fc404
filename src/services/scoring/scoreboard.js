/**
 * What the Scoring screen shows and does, in a store so that a tap redraws only the parts that it changed.
 *
 * Its state is `{event, entries, rankings, entriesByTeam, rowsByTeam, save, lockedBecause, correcting, fixes}` from the
 * night, with the other `scorers`, the `teamId` in hand and the open `modal`. `history` holds the actions that are
 * `undoable`, apart, so that a mark has every part look at the store only once.
 */
import { awaitingVerdict, reverseOf, stands } from '@tallyho/rules/cells';
import { indexEvent, readEdit } from '@tallyho/rules/edits';
import { teamAfter } from '@tallyho/rules/markingOrder';
import { createStore } from 'zustand/vanilla';

const UNDO_DEPTH = 200;
const NO_ENTRIES = [];

/** A team's entries, or with no `teamId` those of no team, which are the voided questions. */
export const entriesOf = (state, teamId) => state.entriesByTeam.get(teamId ?? null) ?? NO_ENTRIES;

export const roundScoreOf = (state, teamId, round) => state.rowsByTeam.get(teamId)?.roundScores[round.index] ?? null;

export const scorerOn = (state, teamId, round) =>
  state.scorers.find((scorer) => scorer.teamId === teamId && scorer.roundId === round.id);

/** The questions that still await a verdict, on a sheet that is being marked answer by answer. */
export function unfinishedOn(state, teamId, round) {
  if (roundScoreOf(state, teamId, round) === null) return [];
  return awaitingVerdict(round, teamId, entriesOf(state, teamId), entriesOf(state));
}

/** A team whose entries have not changed keeps the same list, so its row is not drawn again. */
function withLookups(night, listsBefore = []) {
  const entriesByTeam = new Map();
  for (const entry of night.entries) {
    const teamId = entry.teamId ?? null;
    if (!entriesByTeam.get(teamId)?.push(entry)) entriesByTeam.set(teamId, [entry]);
  }
  for (const [teamId, before] of listsBefore) {
    const now = entriesByTeam.get(teamId);
    if (now?.length === before.length && now.every((entry, place) => entry === before[place]))
      entriesByTeam.set(teamId, before);
  }
  return { ...night, entriesByTeam, rowsByTeam: new Map(night.rankings.map((row) => [row.teamId, row])) };
}

/** `night.save(edits)` stores what is recorded, and gives whether it did. `tick` and `toast` answer the scorer. */
export function createScoreboard(night, { tick, toast }) {
  const store = createStore(() => ({ ...withLookups(night), scorers: [], teamId: null, modal: null }));
  const history = createStore(() => ({ undoable: [] }));

  /** Saves edits as one action for Undo, which returns to `cell`. If any is refused, saves none and gives the reason. */
  function record(edits, label, cell) {
    const state = store.getState();
    if (state.lockedBecause) return state.lockedBecause;
    const index = indexEvent(state.event);
    const readings = edits.map((edit) => ({ edit, ...readEdit(edit, index) }));
    const refused = readings.find(({ problem }) => problem);
    if (refused) return refused.problem;

    const changes = readings.filter(({ entry }) => !stands(entry, entriesOf(state, entry.teamId)));
    if (changes.length === 0) return;
    const steps = changes.map(({ entry }) => ({ entry, reverse: reverseOf(entry, entriesOf(state, entry.teamId)) }));
    if (!state.save(changes.map(({ edit }) => edit))) return 'Not saved';
    history.setState(({ undoable }) => ({ undoable: [...undoable.slice(1 - UNDO_DEPTH), { label, cell, steps }] }));
    tick();
  }

  /** Takes back this device's last action, leaving what another scorer has changed since. Gives the action's cell. */
  function undo() {
    const state = store.getState();
    const { undoable } = history.getState();
    const action = undoable.at(-1);
    if (!action || state.lockedBecause) return;
    history.setState({ undoable: undoable.slice(0, -1) });
    const own = action.steps.filter(({ entry }) => stands(entry, entriesOf(state, entry.teamId)));
    if (own.length === 0) toast(`Not undone, as it was changed since: ${action.label}`, { tone: 'danger' });
    else if (state.save(own.map(({ reverse }) => reverse))) {
      toast(`Undone: ${action.label}`);
      tick();
    }
    return action.cell;
  }

  /** The next team with no mark in a round, in the order of the list. */
  function nextMissing(round, afterTeamId, wanted = () => true) {
    const state = store.getState();
    const isMissing = ({ teamId }) => roundScoreOf(state, teamId, round) === null && wanted(teamId);
    return teamAfter(state.event.teams, afterTeamId, isMissing);
  }

  /** The same, but a sheet that another scorer has open is left until last. */
  const nextSheet = (round, afterTeamId) =>
    nextMissing(round, afterTeamId, (teamId) => !scorerOn(store.getState(), teamId, round)) ??
    nextMissing(round, afterTeamId);

  const chooseTeam = (teamId) => teamId !== store.getState().teamId && store.setState({ teamId });

  return {
    store,
    history,
    entriesOf: (teamId) => entriesOf(store.getState(), teamId),
    nextMissing,
    nextSheet,
    record,
    undo,
    forgetActions: () => history.setState({ undoable: [] }),
    follow: (latest) => store.setState((state) => withLookups(latest, state.entriesByTeam)),
    chooseTeam,
    startOn: (round) => chooseTeam(nextSheet(round)?.teamId ?? null),
    open: (name, props) => store.setState({ modal: { name, props } }),
    close: () => store.setState({ modal: null }),
  };
}

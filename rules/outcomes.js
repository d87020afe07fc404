// What becomes of the edits that reach an event.
import { clashesAround, overrides, sameScorer } from './clashes.js';
import { indexEvent, readEdit } from './edits.js';
import { beats, entryKey } from './entries.js';

/** Why an edit is held, by its `heldFor`. */
export const HOLD_MESSAGES = {
  notLive: 'The event has not gone live yet',
  closed: 'Scoring was already closed',
  teamRemoved: 'The team was taken off the event',
  roundDropped: 'The team was merged, and the other team’s marks were kept for this round',
  unfit: 'The event has changed since, and this no longer fits it',
};

const STATUS_HOLDS = { scheduled: 'notLive', scoringClosed: 'closed', completed: 'closed', cancelled: 'closed' };

/**
 * Gives `admit(edit)`, which gives `{problem}` or `{entry, heldFor?}`. `absentTeams` has, for team ids that are not in
 * the event, `{id, mergedIntoId, departed, droppedRoundIds}`.
 */
export function gateOf(event, absentTeams) {
  const absent = new Map(absentTeams.map((team) => [team.id, team]));
  const index = indexEvent(event);
  const present = new Set(index.teamIds);
  for (const team of absentTeams) if (team.departed) index.teamIds.add(team.mergedIntoId ?? team.id);

  function holdOf({ kind, teamId, roundId }, sentFor) {
    if (kind !== 'joker' && sentFor?.droppedRoundIds.includes(roundId)) return 'roundDropped';
    return teamId && !present.has(teamId) ? 'teamRemoved' : STATUS_HOLDS[event.status];
  }

  return function admit(edit) {
    if (event.status === 'draft') return { problem: 'A draft event cannot be scored' };
    const sentFor = absent.get(edit.teamId);
    const { entry, problem } = readEdit({ ...edit, teamId: sentFor?.mergedIntoId ?? edit.teamId }, index);
    if (problem) return { problem };
    return { entry: { ...entry, updatedBy: edit.updatedBy, deviceId: edit.deviceId }, heldFor: holdOf(entry, sentFor) };
  };
}

/** Lays entries over their `rivals`, in turn. Gives the `applied` opIds, the `entries` that now stand, and `clashes`. */
export function contest(event, entries, rivals) {
  const standing = new Map(rivals.map((entry) => [entryKey(entry), entry]));
  const changed = new Map();
  // A first tap may agree with another scorer's mark, and the next one contradict it.
  const displaced = new Map();
  const applied = new Set();
  const clashes = new Map();
  const report = (found) => found.forEach((clash) => clashes.set(clash.id, clash));
  const lastOfEach = new Map(entries.map((entry) => [entryKey(entry), entry]));

  for (const entry of entries) {
    const key = entryKey(entry);
    const before = standing.get(key);
    if (beats(entry, before)) {
      if (before && !sameScorer(entry, before)) displaced.set(key, before);
      standing.set(key, entry);
      changed.set(key, entry);
      applied.add(entry.opId);
      report([...overrides(entry, displaced.get(key)), ...clashesAround(entry, event, standing)]);
    } else {
      const last = lastOfEach.get(key);
      // A slip that its own scorer went on to correct is no disagreement.
      if (entry === last || !sameScorer(entry, last)) report(overrides(before, entry));
    }
  }
  return { applied, entries: [...changed.values()], clashes: [...clashes.values()] };
}

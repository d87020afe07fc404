// When an edit counts as made, given that no phone's clock can be trusted.
import { beats, entryKey } from './entries.js';
import { MINUTE } from './time.js';

const MOST_AHEAD = 5 * MINUTE;

/** The later of `now` and a millisecond after each of the entries, which may be missing. */
export const stampAfter = (now, ...entries) =>
  new Date(Math.max(now, ...entries.filter(Boolean).map((entry) => Date.parse(entry.updatedAt) + 1))).toISOString();

export const isAhead = (edit, now) => Date.parse(edit.updatedAt) > now + MOST_AHEAD;

/** Brings stamps from the future back to `now`, but keeps each after the `earlier` edits of its entry. */
export function clampStamps(entries, earlier, now) {
  const ahead = entries.filter((entry) => isAhead(entry, now)).sort((a, b) => (beats(a, b) ? 1 : -1));
  if (ahead.length === 0) return entries;

  const newest = new Map();
  const note = (entry) => beats(entry, newest.get(entryKey(entry))) && newest.set(entryKey(entry), entry);
  [...earlier, ...entries.filter((entry) => !isAhead(entry, now))].forEach(note);
  const clamped = new Map();
  for (const entry of ahead) {
    clamped.set(entry, { ...entry, updatedAt: stampAfter(now, newest.get(entryKey(entry))) });
    note(clamped.get(entry));
  }
  return entries.map((entry) => clamped.get(entry) ?? entry);
}

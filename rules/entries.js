/**
 * Entry: anything that changes a ranking. `{kind, opId, updatedAt, updatedBy?}` with the ids and values of its kind.
 * An answer's `points` are worked out by `readEdit`. A cleared entry stays, with null values, so that it still beats
 * older edits.
 */

/** For each kind: the ids that name one entry, the ids that come along, and its values. */
export const ENTRY_KINDS = {
  answer: { key: ['teamId', 'questionId'], along: ['roundId'], values: ['correct', 'wager', 'clueIndex', 'points'] },
  roundTotal: { key: ['teamId', 'roundId'], along: [], values: ['points'] },
  joker: { key: ['teamId'], along: [], values: ['roundId'] },
  adjustment: { key: ['adjustmentId'], along: ['teamId'], values: ['points', 'reason'] },
  void: { key: ['questionId'], along: [], values: ['voided'] },
  tieBreak: { key: ['teamId'], along: [], values: ['guess'] },
};

/** The same for an entry and for every edit of it. */
export function entryKey(entry) {
  const kind = entry.kind ?? 'answer';
  return [kind, ...ENTRY_KINDS[kind].key.map((field) => entry[field])].join(':');
}

export const isCleared = (entry) => ENTRY_KINDS[entry.kind].values.every((field) => entry[field] == null);

export const sameValues = (entry, other) =>
  ENTRY_KINDS[entry.kind].values.every((field) => (entry[field] ?? null) === (other?.[field] ?? null));

/** The edit that gives an entry the values of `source` or, with none, clears it. */
export function editTo(entry, source) {
  const { key, along, values } = ENTRY_KINDS[entry.kind];
  return Object.fromEntries([
    ...['kind', ...key, ...along].map((field) => [field, entry[field]]),
    ...values.map((field) => [field, source?.[field] ?? null]),
  ]);
}

/** A verdict, typed points or a round total. A wager or clue that awaits its verdict is not a mark. */
export function isMark(entry) {
  if (entry.kind === 'roundTotal') return entry.points != null;
  if (entry.kind !== 'answer') return false;
  return entry.correct != null || (entry.points != null && entry.wager == null && entry.clueIndex == null);
}

/** Whether an edit replaces the entry that stands: the later stamp wins, then the greater `opId`. */
export function beats(edit, standing) {
  if (!standing) return true;
  const lead = Date.parse(edit.updatedAt) - Date.parse(standing.updatedAt);
  return lead === 0 ? edit.opId > standing.opId : lead > 0;
}

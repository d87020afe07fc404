// The copies that let a night open with no network. The server has them all, so an unreadable one is just absent.
import { pack, packEntries, unpack, unpackEntries } from './formats.js';

const ROOT = 'tallyho.stored.';
// Android cannot read back a value over 2 MB, so questions and entries are spread over several keys.
const QUESTIONS_PER_KEY = 50;
const SHARDS = [...'0123456789abcdef'];

/** A mark rewrites only the sixteenth of the entries that its team falls in. */
export const shardOf = (entry) => (entry.adjustmentId ?? entry.teamId ?? entry.questionId)[0];

export async function removeKeys(storage, matches) {
  const keys = (await storage.getAllKeys()).filter(matches);
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Removes the records of everyone but this user, if any. */
export const clearOtherRecords = (storage, userId) =>
  removeKeys(storage, (key) => key.startsWith(ROOT) && !key.startsWith(`${ROOT}${userId}.`));

export function createStoredRecords(storage, userId, isOpen) {
  const prefix = `${ROOT}${userId}.`;
  const keyOf = (...names) => prefix + names.join('.');
  const readText = (key) => storage.getItem(key).catch(() => null);
  const readMany = (keys) => Promise.all(keys.map(readText));
  const read = async (...names) => unpack(await readText(keyOf(...names)));
  // An answer that arrives after a sign-out must not put records back.
  const writeMany = async (pairs) => isOpen() && pairs.length > 0 && storage.multiSet(pairs);
  const write = (key, ...parts) => writeMany([[key, pack(...parts)]]);

  function questionKeys(event) {
    const length = Math.ceil(event.rounds.flatMap((round) => round.questionIds).length / QUESTIONS_PER_KEY);
    return Array.from({ length }, (_, part) => keyOf(event.id, 'questions', part));
  }

  async function saveEvent(event, aliases) {
    const questions = event.rounds.flatMap((round) => round.questions);
    const outline = { ...event, rounds: event.rounds.map((round) => ({ ...round, questions: undefined })) };
    await writeMany([
      ...questionKeys(event).map((key) => [key, pack(...questions.splice(0, QUESTIONS_PER_KEY))]),
      [keyOf(event.id, 'event'), pack(outline, aliases)],
    ]);
  }

  async function loadEvent(eventId) {
    const [outline, aliases] = (await read(eventId, 'event')) ?? [];
    if (!outline) return null;
    const questions = (await readMany(questionKeys(outline))).flatMap((text) => unpack(text) ?? []);
    const byId = new Map(questions.map((question) => [question.id, question]));
    const rounds = outline.rounds.map((round) => ({
      ...round,
      questions: round.questionIds.map((id) => byId.get(id)),
    }));
    return rounds.every((round) => round.questions.every(Boolean)) ? { event: { ...outline, rounds }, aliases } : null;
  }

  /** The stored events, without their questions. */
  async function listEvents() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix) && key.endsWith('.event'));
    return (await readMany(keys)).map((text) => unpack(text)?.[0]).filter(Boolean);
  }

  /** The revision goes last. Entries newer than it are harmless, since catching up only brings them again. */
  async function saveScores(eventId, { revision, entries, held, clashes }, shards = SHARDS) {
    const inShard = (shard) => [entries, held].flatMap((list) => list.filter((entry) => shardOf(entry) === shard));
    const pairs = shards.map((shard) => [keyOf(eventId, 'entries', shard), packEntries(inShard(shard))]);
    if (clashes) pairs.push([keyOf(eventId, 'clashes'), pack(...clashes)]);
    await writeMany(pairs);
    await write(keyOf(eventId, 'revision'), revision);
  }

  const loadRevision = async (eventId) => (await read(eventId, 'revision'))?.[0] ?? null;

  /** The stored scores as whole Changes, or null. */
  async function loadScores(eventId) {
    const revision = await loadRevision(eventId);
    if (revision === null) return null;
    const shards = (await readMany(SHARDS.map((shard) => keyOf(eventId, 'entries', shard)))).map(unpackEntries);
    if (!shards.every(Boolean)) return null;
    const all = shards.flat();
    const clashes = (await read(eventId, 'clashes')) ?? [];
    const [entries, held] = [all.filter((entry) => !entry.heldFor), all.filter((entry) => entry.heldFor)];
    return { from: 0, revision, whole: true, entries, held, clashes };
  }

  return {
    saveEvent,
    loadEvent,
    listEvents,
    saveScores,
    loadScores,
    loadRevision,
    saveDismissed: (eventId, clashIds) => write(keyOf(eventId, 'dismissed'), ...clashIds),
    loadDismissed: async (eventId) => (await read(eventId, 'dismissed')) ?? [],
    savePresentation: (eventId, last) => write(keyOf(eventId, 'presentation'), last),
    loadPresentation: async (eventId) => (await read(eventId, 'presentation'))?.[0],
    saveTeams: (teams) => write(keyOf('teams'), teams),
    loadTeams: async () => (await read('teams'))?.[0],
    /** Settled clashes stay settled, should the night be reopened. */
    removeNight: (eventId) =>
      removeKeys(storage, (key) => key.startsWith(keyOf(eventId, '')) && key !== keyOf(eventId, 'dismissed')),
    /** `[eventId, part]` for one of these keys, and nothing for any other. */
    partOf: (key) => (key.startsWith(prefix) ? key.slice(prefix.length).split('.') : []),
  };
}

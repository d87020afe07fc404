// An import's id also names the event that it made, so that undoing finds both.
import { randomUUID } from 'node:crypto';
import { LIMITS } from '@tallyho/rules/limits';
import { repeatKey } from '@tallyho/rules/questions';
import { lockAccount } from '../accounts/users.js';
import { inBatches } from '../core/batches.js';
import { badRequest } from '../core/errors.js';
import { createDraft } from '../events/createDraft.js';
import { refusePastLimits } from '../events/refusals.js';
import { findRepeats, insertQuestions } from '../questions/insertQuestions.js';
import { readOffThread } from './readOffThread.js';

const SHOWN_QUESTIONS = 20;

/** The questions that are new, each with an id, and the file's rounds, in which a repeat stands as the bank's question. */
async function sortOut(db, ownerId, questions) {
  const inBank = await findRepeats(db, ownerId, questions);
  const seen = new Set();
  const ready = [];
  const rounds = new Map();

  function place(question) {
    const key = repeatKey(question);
    if (seen.has(key)) return;
    seen.add(key);
    question.id = inBank.get(key) ?? randomUUID();
    if (!inBank.has(key)) ready.push(question);
    const title = question.round.slice(0, LIMITS.nameLength).toWellFormed();
    if (!rounds.has(title.toLowerCase())) rounds.set(title.toLowerCase(), { title, questionIds: [] });
    rounds.get(title.toLowerCase()).questionIds.push(question.id);
  }

  for await (const batch of inBatches(questions)) batch.forEach(place);
  return { ready, rounds: [...rounds.values()] };
}

const reportOf = ({ questions, ...reading }, { ready, rounds }) => ({
  ...reading,
  questions: ready.slice(0, SHOWN_QUESTIONS).map(({ id, ...question }) => question),
  rounds: rounds.map(({ title, questionIds }) => ({ title, questionCount: questionIds.length })),
  counts: { ready: ready.length, repeats: questions.length - ready.length, problems: reading.problems.length },
});

export async function previewImport({ db }, ownerId, upload) {
  const reading = await readOffThread(upload);
  return reportOf(reading, await sortOut(db, ownerId, reading.questions));
}

/** Saves the ready rows, and with `event` a draft of them, in one transaction. */
export async function runImport({ db, bus }, ownerId, { importId = randomUUID(), event, ...upload }) {
  const reading = await readOffThread(upload);
  if (reading.doubt) throw badRequest(reading.doubt);
  const onProgress = (saved) => bus.publish({ type: 'import_progress', ownerId, importId, saved });
  return db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, ownerId);
    const { ready, rounds } = await sortOut(transaction, ownerId, reading.questions);
    if (event) refusePastLimits({ rounds, teams: [] });
    await insertQuestions(transaction, ownerId, ready, { importId, onProgress });
    const eventId = event ? await createDraft(transaction, ownerId, { ...event, id: importId, rounds }) : null;
    return { ...reportOf(reading, { ready, rounds }), importId, eventId };
  });
}

import { promptKey, questionContent, questionProblems } from '@tallyho/rules/questions';
import { compareNames, searchKey } from '@tallyho/rules/text';
import { z } from 'zod';
import { text } from '../core/shapes.js';
import { promptHash, questionsAsking } from '../questions/questionRows.js';
import { jsonIn } from './consult.js';
import { writePrompt } from './prompts.js';

// Models write a year as a number.
const words = z.union([text, z.number().transform(String)]);
const list = z.array(words).nullish();
const written = z.object({
  prompt: text,
  answer: words,
  alternatives: list,
  options: list,
  clues: list,
  category: text.nullish(),
});

const spacedWords = (sentence) =>
  ` ${searchKey(sentence)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()} `;

// A short answer, such as the note A, is in most sentences by chance.
const givesItselfAway = ({ prompt, clues, answer }) =>
  answer.length > 2 && [prompt, ...clues].some((shown) => spacedWords(shown).includes(spacedWords(answer)));

const isSound = (draft) => Object.keys(questionProblems(draft)).length === 0 && !givesItselfAway(draft);

/** Asks for drafts, and gives those that keep a question's rules. */
export async function writeDrafts(ask, brief) {
  const reply = jsonIn(await ask(writePrompt(brief)));
  const drafts = (reply.drafts ?? reply.questions ?? reply)
    .map((item) => questionContent({ ...written.safeParse(item).data, type: brief.type, difficulty: brief.difficulty }))
    .filter(isSound);
  if (drafts.length === 0) throw new TypeError('No draft keeps the rules');
  // Models like to put the right option first.
  return drafts.map((draft) => ({ ...draft, options: draft.options.toSorted(compareNames), source: 'ai' }));
}

/** Leaves out drafts that repeat the bank or one another. */
export async function withoutRepeats(db, ownerId, drafts) {
  // "Name the city" and "Which of these is a metal?" are new questions whenever their answer is.
  const promptSaysAll = drafts.every(({ options, clues }) => options.length + clues.length === 0);
  const keyOf = ({ prompt, answer }) => `${promptKey(prompt)}\n${promptSaysAll ? '' : searchKey(answer)}`;
  const hashes = drafts.map(({ prompt }) => promptHash(prompt));
  const seen = new Set((await questionsAsking(db, ownerId, hashes)).map(keyOf));
  return drafts.filter((draft) => !seen.has(keyOf(draft)) && seen.add(keyOf(draft)));
}

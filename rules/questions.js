/**
 * Question: `{id, ownerId, type, prompt, answer, alternatives, options, clues, imageKey, imageUrl, category,
 * difficulty, tags, status, aiNote, source, sourceNote, updatedAt}`.
 */
import { LIMITS } from './limits.js';
import { missing, problemsOf, tooLong } from './problems.js';
import { nameKey, searchKey, tidy } from './text.js';

export const TYPE_LABELS = {
  standard: 'Standard',
  multipleChoice: 'Multiple choice',
  bet: 'Bet',
  cascading: 'Cascading',
};
export const QUESTION_TYPES = Object.keys(TYPE_LABELS);
export const QUESTION_STATUS_LABELS = { unverified: 'Unverified', verified: 'Verified', flagged: 'Flagged' };
export const QUESTION_STATUSES = Object.keys(QUESTION_STATUS_LABELS);
export const QUESTION_SOURCES = ['manual', 'ai', 'import'];
export const DIFFICULTIES = [1, 2, 3, 4, 5];
export const QUESTION_DEFAULTS = { type: 'standard', category: 'General', difficulty: 3, status: 'unverified' };
export const OPTION_COUNT = { min: 2, max: 6 };
export const CLUE_COUNT = { min: 2, max: 5 };
export const ALTERNATIVE_COUNT = { min: 0, max: 50 };
const TAG_COUNT = { min: 0, max: 50 };
export const AI_NOTE_LENGTH = 2000;

export const optionLetter = (index) => 'ABCDEF'[index];

const filled = (texts) => (texts ?? []).map((text) => text.trim()).filter(Boolean);

/** What was written of a question, trimmed, with its defaults and without the lists of other types. */
export function questionContent(question) {
  const type = question.type ?? QUESTION_DEFAULTS.type;
  return {
    type,
    prompt: question.prompt?.trim() ?? '',
    answer: question.answer?.trim() ?? '',
    alternatives: filled(question.alternatives),
    options: type === 'multipleChoice' ? filled(question.options) : [],
    clues: type === 'cascading' ? filled(question.clues) : [],
    category: tidy(question.category ?? '') || QUESTION_DEFAULTS.category,
    difficulty: question.difficulty ?? QUESTION_DEFAULTS.difficulty,
    tags: [...new Set(filled(question.tags).map(tidy))],
    sourceNote: question.sourceNote?.trim() || null,
  };
}

function listProblem(texts, { min, max }, countMessage, label, limit = LIMITS.textLength) {
  if (texts.length < min || texts.length > max) return countMessage;
  return texts.map((text) => tooLong(text, label, limit)).find(Boolean);
}

/** Takes the result of `questionContent`. */
export function questionProblems(question) {
  const { type, prompt, answer, options } = question;
  const isChoice = type === 'multipleChoice';
  return problemsOf({
    type: !QUESTION_TYPES.includes(type) && 'Choose a question type',
    prompt: missing(prompt, 'Write the question') || tooLong(prompt, 'A question', LIMITS.textLength),
    options: isChoice && listProblem(options, OPTION_COUNT, 'Multiple choice needs 2 to 6 options', 'An option'),
    answer:
      missing(answer, 'Give the answer') ||
      tooLong(answer, 'An answer', LIMITS.textLength) ||
      (isChoice && !options.includes(answer) && 'The answer must be one of the options'),
    clues: type === 'cascading' && listProblem(question.clues, CLUE_COUNT, 'Cascading needs 2 to 5 clues', 'A clue'),
    alternatives: listProblem(question.alternatives, ALTERNATIVE_COUNT, 'Give at most 50 alternatives', 'An answer'),
    category: tooLong(question.category, 'A category', LIMITS.nameLength),
    difficulty: !DIFFICULTIES.includes(question.difficulty) && 'Difficulty is a whole number from 1 to 5',
    tags: listProblem(question.tags, TAG_COUNT, 'Give at most 50 tags', 'A tag', LIMITS.nameLength),
    sourceNote: tooLong(question.sourceNote, 'A source note', LIMITS.textLength),
  });
}

/** The same for a question and its repeats. */
export const repeatKey = ({ prompt, answer }) => `${nameKey(prompt)}\n${nameKey(answer)}`;

/** The same for prompts that differ only in case, accents, spacing or their closing punctuation. */
export const promptKey = (prompt) => searchKey(prompt).replace(/[ ?.!:]{1,5}$/, '');

/** What a verification vouches for: equal until the prompt, answer, options or clues change. */
export function factsKey(question) {
  const { prompt, answer, options, clues } = questionContent(question);
  return JSON.stringify([prompt, answer, options, clues]);
}

/** The status that an edit leaves a question in, unless its owner sets one. */
export const statusAfterEdit = (before, after) =>
  before.status === 'verified' && factsKey(before) !== factsKey(after) ? 'unverified' : before.status;

/** Whether an event in this status keeps its questions from being edited, or deleted, in the bank. */
export const blocksEditing = (eventStatus) => eventStatus === 'live' || eventStatus === 'scoringClosed';
export const blocksDeleting = (eventStatus) => eventStatus !== 'completed';

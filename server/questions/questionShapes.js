import { LIMITS } from '@tallyho/rules/limits';
import {
  AI_NOTE_LENGTH,
  DIFFICULTIES,
  QUESTION_SOURCES,
  QUESTION_STATUSES,
  QUESTION_TYPES,
} from '@tallyho/rules/questions';
import { z } from 'zod';
import { id, text } from '../core/shapes.js';

const texts = z.array(text);
const status = z.enum(QUESTION_STATUSES);
export const type = z.enum(QUESTION_TYPES);
export const difficulty = z.literal(DIFFICULTIES);

export const writtenQuestion = z.object({
  type: type.optional(),
  prompt: text,
  answer: text,
  alternatives: texts.optional(),
  options: texts.optional(),
  clues: texts.optional(),
  imageKey: id.nullish(),
  category: text.optional(),
  difficulty: difficulty.optional(),
  tags: texts.optional(),
  status: status.optional(),
  aiNote: text.max(AI_NOTE_LENGTH).nullish(),
  sourceNote: text.nullish(),
});

export const newQuestion = writtenQuestion.extend({ id: id.optional(), source: z.enum(QUESTION_SOURCES).optional() });

export const selection = z.object({ ids: z.array(id).min(1).max(LIMITS.pageSize) });

export const bulkEdit = selection.extend({
  category: text.optional(),
  status: status.optional(),
  addTags: texts.optional(),
  removeTags: texts.max(LIMITS.pageSize).optional(),
});

export const filters = z
  .object({
    search: text.max(LIMITS.textLength),
    prompt: text.describe('Only questions that repeat this prompt'),
    category: text,
    type,
    difficulty: z.coerce.number().pipe(difficulty),
    status,
    tag: z.union([text, texts]).describe('Repeat it to ask for questions with all of several tags'),
    unused: z.stringbool().describe('Only questions that were never asked and are in no coming event'),
  })
  .partial();

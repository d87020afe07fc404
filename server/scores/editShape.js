import { z } from 'zod';
import { id, text, time } from '../core/shapes.js';

const number = z.number().nullish();

export const revision = z.int32().min(0);

/** What an edit says, without its `opId` and stamp. */
export const editValues = z.object({
  kind: text.nullish(),
  teamId: id.nullish(),
  roundId: id.nullish(),
  questionId: id.nullish(),
  adjustmentId: id.nullish(),
  correct: z.boolean().nullish(),
  voided: z.boolean().nullish(),
  wager: number,
  clueIndex: number,
  points: number,
  guess: number,
  reason: text.nullish(),
});

const edit = editValues.extend({ opId: id, updatedAt: time });

/** The edit, or `{opId?, problem}`. Checked apart from its request, so that one malformed edit blocks no other. */
export function parseEdit(sent) {
  const { data, error } = edit.safeParse(sent);
  if (data) return { ...data, updatedAt: new Date(data.updatedAt).toISOString() };
  const [{ path, message }] = error.issues;
  return { opId: id.safeParse(sent?.opId).data, problem: `The ${path[0] ?? 'edit'} ${message}` };
}

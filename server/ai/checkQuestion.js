import { VERDICTS } from '@tallyho/rules/ai';
import { LIMITS } from '@tallyho/rules/limits';
import { AI_NOTE_LENGTH } from '@tallyho/rules/questions';
import { z } from 'zod';
import { text } from '../core/shapes.js';
import { jsonIn } from './consult.js';
import { blindPrompt, comparePrompt } from './prompts.js';

const comparison = z.object({
  sameAnswer: z.boolean().optional(),
  verdict: z.string().toLowerCase().pipe(z.enum(VERDICTS)),
  comments: text,
});

const clip = (words, length) => (words.length > length ? `${words.slice(0, length - 1).toWellFormed()}…` : words);

/** A model tends to agree with an answer that it is shown, so it answers blind before it sees the setter's. */
export async function checkQuestion(ask, question) {
  const blindReply = clip(await ask(blindPrompt(question)), AI_NOTE_LENGTH);
  const { sameAnswer, verdict, comments } = comparison.parse(jsonIn(await ask(comparePrompt(question, blindReply))));
  const wasTalkedRound = verdict === 'correct' && sameAnswer === false;
  const blindAnswer = clip(blindReply.split('\n')[0].trim(), LIMITS.textLength);
  return {
    verdict: wasTalkedRound ? 'unsure' : verdict,
    comments: clip(`Before seeing your answer, the AI said: ${blindAnswer}\n\n${comments}`.trim(), AI_NOTE_LENGTH),
  };
}

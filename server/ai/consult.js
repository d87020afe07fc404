import { AI_UNAVAILABLE } from '@tallyho/rules/ai';
import { LIMITS } from '@tallyho/rules/limits';
import { DAY } from '@tallyho/rules/time';
import { spend } from '../core/allowances.js';
import { unavailable } from '../core/errors.js';
import { text } from '../core/shapes.js';

const DAILY_LIMITS = { generate: LIMITS.aiGenerationsPerDay, verify: LIMITS.aiVerificationsPerDay };

// Reasoning models on local servers think aloud first.
const conclusionOf = (reply) => text.trim().min(1).parse(reply.split('</think>').at(-1));

/** The JSON in a reply, whatever code fence or pleasantry stands around it. */
export const jsonIn = (reply) =>
  JSON.parse(reply.slice(reply.search(/[{[]/), Math.max(reply.lastIndexOf('}'), reply.lastIndexOf(']')) + 1));

/**
 * Runs `talk(ask)` as one of the account's daily calls, until the time limit or until the caller aborts `stop`.
 * However it fails, the user gets the same message.
 */
export async function consult(deps, { action, userId, stop }, talk) {
  if (!deps.ai) throw unavailable(AI_UNAVAILABLE);
  const limit = DAILY_LIMITS[action];
  const message = `You can ${action} with AI ${limit} times a day. Try again tomorrow.`;
  await spend(deps, { key: [`ai-${action}`], userId, limit, windowMs: DAY, message });

  const timer = setTimeout(() => stop.abort(), LIMITS.aiTimeoutMs);
  try {
    return await talk(async (prompt) => conclusionOf(await deps.ai.ask(prompt, stop.signal)));
  } catch (error) {
    // Not its message: a provider may quote the key in it.
    deps.log.warn({ action, kind: error.constructor.name, status: error.status }, 'The AI gave no usable answer');
    throw unavailable(AI_UNAVAILABLE);
  } finally {
    clearTimeout(timer);
  }
}

/** Check: `{verdict, comments}`, what the AI makes of a question. Brief: `{topic, count, type, difficulty}`. */
import { LIMITS } from './limits.js';
import { missing, problemsOf, tooLong } from './problems.js';

export const AI_UNAVAILABLE = 'AI unavailable, try later';
export const VERDICTS = ['correct', 'incorrect', 'unsure'];
export const MAX_DRAFTS = 20;

export const briefProblems = ({ topic, count }) =>
  problemsOf({
    topic: missing(topic, 'Give a topic') || tooLong(topic, 'A topic', LIMITS.textLength),
    count: !(Number.isInteger(count) && count >= 1 && count <= MAX_DRAFTS) && `Ask for 1 to ${MAX_DRAFTS} questions`,
  });

/** What accepting a check changes in its question. */
export const acceptedCheck = ({ verdict, comments }) => ({
  status: verdict === 'correct' ? 'verified' : 'flagged',
  aiNote: comments,
});

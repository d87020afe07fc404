/** Draw: how to fill a round with unused questions. `{roundId, count, category, difficulties}`; `count` is its size after. */
import { LIMITS } from './limits.js';
import { nameKey } from './text.js';

const ROUND_SIZE = 10;

export const DIFFICULTY_BANDS = {
  any: { label: 'Any', difficulties: [1, 2, 3, 4, 5] },
  easy: { label: 'Easy', difficulties: [1, 2] },
  medium: { label: 'Medium', difficulties: [3] },
  hard: { label: 'Hard', difficulties: [4, 5] },
};

export const countProblem = (count) =>
  !(Number.isInteger(count) && count >= 0 && count <= LIMITS.questionsPerEvent) &&
  `From 0 to ${LIMITS.questionsPerEvent}`;

/** The category of most of the questions. A mixed round has none. */
function themeOf(questions) {
  const shareOf = (category) => questions.filter((other) => other.category === category).length / questions.length;
  return questions.find(({ category }) => shareOf(category) > 0.5)?.category ?? null;
}

/** The category that a new question for a round starts with. */
export const categoryFor = (round) => themeOf(round.questions) ?? round.usualCategory;

/** What a round's copy remembers of it. One that was played with no questions, such as a music round, stays so. */
export function usualContent(event, { questions, usualCount, usualCategory }) {
  if (questions.length === 0 && !event.lockedAt) return { usualCount, usualCategory };
  return { usualCount: questions.length, usualCategory: themeOf(questions) };
}

/** Empty, and not meant to stay so. */
export const awaitsQuestions = (round) => round.questions.length === 0 && round.usualCount !== 0;

/** The size and category to offer for a round: the category in its title, else the one it had or has. */
export function suggestedDraw(round, categories) {
  const inBank = (name) => name && categories.find((category) => nameKey(category) === nameKey(name));
  return {
    count: Math.max(round.usualCount || ROUND_SIZE, round.questions.length),
    category: inBank(round.title) || inBank(round.usualCategory) || inBank(themeOf(round.questions)) || null,
  };
}

/**
 * Shares candidates out so that no question goes to two rounds. `wants` are `{roundId, needed, candidateIds}`, and the
 * round with the least choice picks first. Gives a Map of round id to question ids.
 */
export function dealQuestions(wants) {
  const taken = new Set();
  const dealt = new Map();
  const byChoice = [...wants].sort((a, b) => a.candidateIds.length - b.candidateIds.length);
  for (const { roundId, needed, candidateIds } of byChoice) {
    const picked = candidateIds.filter((id) => !taken.has(id)).slice(0, needed);
    picked.forEach((id) => taken.add(id));
    dealt.set(roundId, picked);
  }
  return dealt;
}

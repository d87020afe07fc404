// Stands in for a model. Its drafts are sums labelled as samples, and it never claims to have checked a fact.
import { randomInt } from 'node:crypto';

function sampleDraft(type) {
  const [first, second] = [randomInt(11, 500), randomInt(11, 500)];
  const sum = first + second;
  return {
    prompt: type === 'cascading' ? 'Sample: name the number' : `Sample: what is ${first} plus ${second}?`,
    answer: sum,
    options: [sum, sum + 1, sum - 10, sum + 10],
    clues: [`Its square is ${sum ** 2}`, `It is ${first} plus ${second}`, `It comes just after ${sum - 1}`],
    category: 'Samples',
  };
}

const REPLIES = {
  write: ({ count, type }) => JSON.stringify({ drafts: Array.from({ length: count }, () => sampleDraft(type)) }),
  answer: () => "I don't know",
  compare: () =>
    JSON.stringify({
      verdict: 'unsure',
      comments: 'This is the sample AI, which checks nothing. Set AI_BASE_URL and AI_MODEL to use a real model.',
    }),
};

export const createSampleAi = () => ({ ask: async ({ task, input }) => REPLIES[task](input) });

// On a thread, since its dictionaries are large and take a tenth of a second to unpack.
import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';

// On zxcvbn's scale, over a hundred million guesses. Its 49,000 common passwords and their usual disguises fall short.
const LEAST_SCORE = 3;

// Unbounded, a long password full of symbols would keep others' passwords waiting.
const estimator = new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, maxLength: 48, l33tMaxSubstitutions: 10 });

export default function isGuessable({ password, ownWords }) {
  return estimator.check(password, ['tallyho', 'pubquiz', ...ownWords]).score < LEAST_SCORE;
}

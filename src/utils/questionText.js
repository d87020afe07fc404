import { formatNight } from '@tallyho/rules/dates';
import { optionLetter } from '@tallyho/rules/questions';
import { countOf } from '@tallyho/rules/text';

/** "A. Mars" for each option, or "1. It is red" for each clue. */
export const listedLines = ({ options, clues }) => [
  ...options.map((option, place) => `${optionLetter(place)}. ${option}`),
  ...clues.map((clue, place) => `${place + 1}. ${clue}`),
];

export const alsoAccept = ({ alternatives }) => alternatives.length > 0 && `Also accept: ${alternatives.join(', ')}`;

/** "Film · Difficulty 3 · #oscars". */
export const filingOf = ({ category, difficulty, imageKey, tags }) =>
  [category, `Difficulty ${difficulty}`, imageKey && 'Picture', ...tags.map((tag) => `#${tag}`)]
    .filter(Boolean)
    .join(' · ');

const whereAndWhen = (use) => `${use.venueName}, ${formatNight(use)}`;

/** A line for each thing that is known of a question's past and future. */
export const historyOf = ({ lastUsed, plannedFor, stats }) =>
  [
    lastUsed && `Last used at ${whereAndWhen(lastUsed)}`,
    stats && `${Math.round((100 * stats.right) / stats.teams)}% of ${countOf(stats.teams, 'team')} got it right`,
    plannedFor && `Planned for ${whereAndWhen(plannedFor)}`,
  ]
    .filter(Boolean)
    .join('\n');

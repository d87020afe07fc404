import { formatNight } from '@tallyho/rules/dates';
import { MAX_WAGER, basePoints, cascadingPoints, roundMaximum } from '@tallyho/rules/points';
import { TYPE_LABELS, optionLetter } from '@tallyho/rules/questions';
import { countOf } from '@tallyho/rules/text';
import { withFewLines } from '../utils/withFewLines.js';

/** A question with more characters may run over a page's end. Kept whole, it would leave a page nearly blank. */
const LONG_QUESTION = 1200;

function paperQuestion(question, index, base, pictureUris) {
  const { type, options, clues, alternatives } = question;
  return {
    ...question,
    number: index + 1,
    prompt: withFewLines(question.prompt),
    picture: pictureUris[question.imageKey] ?? null,
    typeLabel: type === 'standard' ? null : TYPE_LABELS[type],
    isLong: [question.prompt, ...options, ...clues].join('').length > LONG_QUESTION,
    isChoice: type === 'multipleChoice',
    isBet: type === 'bet',
    isCascading: type === 'cascading',
    maxWager: MAX_WAGER,
    answerLetter: optionLetter(options.indexOf(question.answer)) ?? null,
    alternatives: alternatives.join(' · '),
    options: options.map((text, place) => ({ letter: optionLetter(place), text })),
    clues: clues.map((text, place) => ({
      number: place + 1,
      text,
      worth: countOf(cascadingPoints(base, place + 1, clues.length), 'point'),
    })),
  };
}

/** An event's rounds with all that their printouts say worked out: every round, or the one with `roundId`. */
export const paperRounds = (event, roundId, pictureUris = {}) =>
  event.rounds
    .map((round, index) => ({
      ...round,
      number: index + 1,
      worth: countOf(basePoints(event, round), 'point'),
      maximum: roundMaximum(event, round),
      questions: round.questions.map((question, place) =>
        paperQuestion(question, place, basePoints(event, round), pictureUris),
      ),
    }))
    .filter((round) => !roundId || round.id === roundId);

/** What says which night a printout is for. */
export const paperNight = (event) => ({ title: event.title, venueName: event.venueName, date: formatNight(event) });

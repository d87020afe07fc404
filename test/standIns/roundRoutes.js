import { roundProblems } from '@tallyho/rules/events';
import { withQuestionMoved, withRoundMoved } from '@tallyho/rules/ordering';
import { refuseProblems } from '../../server/core/errors.js';
import { refuseIfRoundsFixed, roundOr404 } from '../../server/events/refusals.js';
import { create, recordOf, wholeEvent } from './records.js';

const SWITCHES = { showStandings: true, breakAfter: false };
const DEFAULTS = { ...SWITCHES, questionIds: [], pointsPerQuestion: null, usualCount: null, usualCategory: null };

function checked(account, round) {
  refuseProblems(roundProblems(round));
  round.questionIds.forEach((id) => recordOf(account, 'question', id));
  return round;
}

/** Stores the order of the rounds, and of their questions, that `rearrange(rounds)` gives. */
function reorder(account, event, rearrange) {
  refuseIfRoundsFixed(event);
  rearrange(wholeEvent(account, event).rounds).forEach(({ id, questionIds }, index) =>
    Object.assign(account.round.get(id), { index, questionIds }),
  );
}

export const roundRoutes = {
  'POST /events/:event/rounds 201'({ account, event, body }) {
    refuseIfRoundsFixed(event);
    const place = { eventId: event.id, index: wholeEvent(account, event).rounds.length };
    const { id } = create(account, 'round', body, () => checked(account, { ...DEFAULTS, ...body, ...place }));
    return roundOr404(wholeEvent(account, event), id);
  },

  'PATCH /events/:event/rounds/:round'({ account, event, round, body: { index, ...changes } }) {
    if (Object.keys(changes).some((field) => !(field in SWITCHES))) refuseIfRoundsFixed(event);
    Object.assign(round, checked(account, { ...round, ...changes }));
    if (index !== undefined) reorder(account, event, (rounds) => withRoundMoved(rounds, round, index));
    return roundOr404(wholeEvent(account, event), round.id);
  },

  'DELETE /events/:event/rounds/:round'({ account, event, round }) {
    reorder(account, event, (rounds) => rounds.filter(({ id }) => id !== round.id));
    account.round.delete(round.id);
  },

  'POST /events/:event/rounds/:round/questions'({ account, event, round, body }) {
    refuseIfRoundsFixed(event);
    const questionIds = [...new Set([...round.questionIds, ...body.questionIds])];
    Object.assign(round, checked(account, { ...round, questionIds }));
    return roundOr404(wholeEvent(account, event), round.id);
  },

  'PATCH /events/:event/questions/:question'({ account, event, question, body }) {
    reorder(account, event, (rounds) => withQuestionMoved(rounds, { ...body, questionId: question.id }));
    const { roundId } = body;
    return { questionId: question.id, roundId, position: account.round.get(roundId).questionIds.indexOf(question.id) };
  },
};

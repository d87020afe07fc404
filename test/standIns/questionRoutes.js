import { questionIdsOf } from '@tallyho/rules/events';
import { questionResults } from '@tallyho/rules/questionResults';
import {
  QUESTION_DEFAULTS,
  blocksDeleting,
  blocksEditing,
  promptKey,
  questionContent,
  questionProblems,
  statusAfterEdit,
} from '@tallyho/rules/questions';
import { searchKey } from '@tallyho/rules/text';
import { conflict, refuseProblems } from '../../server/core/errors.js';
import { all, create, diaryOf, imageUrlOf, now, pageOf, pick, recordOf } from './records.js';

const DEFAULTS = { status: QUESTION_DEFAULTS.status, source: 'manual', imageKey: null, aiNote: null };

const isEqual = (field) => (question, wanted) => String(question[field]) === wanted;
const FILTERS = {
  ...Object.fromEntries(['category', 'type', 'difficulty', 'status'].map((field) => [field, isEqual(field)])),
  search: ({ prompt, answer }, wanted) => searchKey(`${prompt} ${answer}`).includes(searchKey(wanted)),
  prompt: ({ prompt }, wanted) => promptKey(prompt) === promptKey(wanted),
  tag: ({ tags }, wanted) => tags.includes(wanted),
  unused: ({ lastUsed, plannedFor }) => !lastUsed && !plannedFor,
};

function checked(question) {
  const content = questionContent(question);
  refuseProblems(questionProblems(content));
  return { ...question, ...content, updatedAt: now() };
}

const eventsHolding = (account, ids) =>
  diaryOf(account).filter((event) => questionIdsOf(event).some((id) => ids.includes(id)));

const outlineOf = (event) => pick(event, 'title', 'venueName', 'startsAt', 'timeZone', 'status');

function refuseIfHeld(account, ids, blocks, code) {
  const events = eventsHolding(account, ids).filter(({ status }) => blocks(status));
  const details = { events: events.map((event) => ({ id: event.id, ...outlineOf(event) })) };
  if (events.length > 0) throw conflict(code, 'An event holds this question', details);
}

function remove(account, ids) {
  ids.forEach((id) => recordOf(account, 'question', id));
  refuseIfHeld(account, ids, blocksDeleting, 'question_in_use');
  ids.forEach((id) => account.question.delete(id));
}

const asUse = (event) => (event ? { eventId: event.id, ...outlineOf(event) } : null);

function withHistory(account, question) {
  const events = eventsHolding(account, [question.id]);
  const results = events
    .flatMap((event) => (event.status === 'completed' ? questionResults(event, event.entries) : []))
    .filter(({ questionId }) => questionId === question.id);
  const sumOf = (field) => results.reduce((sum, result) => sum + result[field], 0);
  return {
    ...question,
    imageUrl: imageUrlOf(question.imageKey),
    lastUsed: asUse(events.findLast((event) => event.lockedAt)),
    plannedFor: asUse(events.findLast((event) => !event.lockedAt && event.status !== 'cancelled')),
    stats: results.length > 0 ? { right: sumOf('right'), teams: sumOf('teams') } : null,
  };
}

const tally = (names) =>
  [...new Set(names)]
    .map((name) => ({ name, count: names.filter((other) => other === name).length }))
    .sort((a, b) => b.count - a.count || a.name.localeCompare(b.name));

export const questionRoutes = {
  'GET /questions'({ account, query }) {
    const questions = all(account, 'question')
      .map((question) => withHistory(account, question))
      .filter((question) => [...query].every(([name, wanted]) => FILTERS[name]?.(question, wanted) ?? true));
    return pageOf(questions.reverse(), query);
  },

  'GET /questions/facets': ({ account }) => ({
    categories: tally(all(account, 'question').map(({ category }) => category)),
    tags: tally(all(account, 'question').flatMap(({ tags }) => tags)),
  }),

  'POST /questions 201'({ account, body }) {
    const build = () => checked({ ...DEFAULTS, ...body, ownerId: account.user.id });
    return withHistory(account, create(account, 'question', body, build));
  },

  'GET /questions/:question': ({ account, question }) => withHistory(account, question),

  'PATCH /questions/:question'({ account, question, body }) {
    refuseIfHeld(account, [question.id], blocksEditing, 'question_in_play');
    const edited = checked({ ...question, ...body });
    Object.assign(question, edited, { status: body.status ?? statusAfterEdit(question, edited) });
    return withHistory(account, question);
  },

  'DELETE /questions/:question': ({ account, question }) => remove(account, [question.id]),
  'POST /questions/bulk-delete': ({ account, body }) => remove(account, body.ids),
};

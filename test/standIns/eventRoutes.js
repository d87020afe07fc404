import { randomUUID } from 'node:crypto';
import { teamNamed } from '@tallyho/rules/checkIn';
import { canChangeRounds, isOver } from '@tallyho/rules/eventStates';
import { eventProblems, questionIdsOf, sizeOf } from '@tallyho/rules/events';
import { compareNames, searchKey } from '@tallyho/rules/text';
import { refuseProblems } from '../../server/core/errors.js';
import { asList } from '../../server/core/records.js';
import { refuseDeleting, refuseIfOver, refuseMove, refuseWithdrawing } from '../../server/events/refusals.js';
import { completedNights, create, diaryOf, entriesOf, now, pageOf, pick, recordOf, wholeEvent } from './records.js';
import { applyEditsHeldUntilLive } from './scoreRoutes.js';
import { createTeam, unmergedTeams } from './teamRoutes.js';

const UNSET = ['leagueId', 'tieBreakPrompt', 'tieBreakAnswer', 'lockedAt', 'publicSlug', 'publishedAt'];

const newDraft = ({ user }) => ({
  ...Object.fromEntries(UNSET.map((field) => [field, null])),
  ownerId: user.id,
  status: 'draft',
  timeZone: 'UTC',
  scoringMode: user.defaultScoringMode,
  defaultPoints: user.defaultPoints,
  answerAfterEachQuestion: false,
  createdAt: now(),
  night: { teams: [], questions: new Map(), entries: new Map(), held: [], history: [], revision: 0, shareAssets: [] },
});

function checked(account, event) {
  refuseProblems(eventProblems(event));
  if (event.leagueId) recordOf(account, 'league', event.leagueId);
  return event;
}

function withdraw(account, event, teamIds) {
  refuseWithdrawing(wholeEvent(account, event), entriesOf(event), teamIds);
  event.night.teams = event.night.teams.filter(({ teamId }) => !teamIds.includes(teamId));
}

function move(account, event, { status, noShowTeamIds = [] }) {
  const whole = wholeEvent(account, event);
  refuseMove(whole, status);
  if (status === 'completed') withdraw(account, event, noShowTeamIds);
  event.status = status;
  if (status !== 'live' || event.lockedAt) return;
  event.lockedAt = now();
  for (const id of questionIdsOf(whole)) event.night.questions.set(id, { ...account.question.get(id) });
  applyEditsHeldUntilLive(account, event);
}

/** Nights under way, then those to come, then past ones from the latest. */
const inDiaryOrder = (events) => [
  ...events.filter(({ status }) => !canChangeRounds(status) && !isOver(status)).reverse(),
  ...events.filter(({ status }) => canChangeRounds(status)),
  ...events.filter(({ status }) => isOver(status)).reverse(),
];

function venueOf(account, { venueName: name, startsAt, timeZone, leagueId }) {
  const lastNight = completedNights(account).findLast(({ venueName }) => venueName === name);
  const regulars = (lastNight?.teams ?? []).map(({ id, eventId, ...team }) => team);
  return { name, startsAt, timeZone, leagueId, regulars: regulars.sort((a, b) => compareNames(a.name, b.name)) };
}

export const eventRoutes = {
  'GET /events'({ account, query }) {
    const events = inDiaryOrder(diaryOf(account))
      .filter((event) => ['status', 'leagueId'].every((by) => !query.has(by) || query.getAll(by).includes(event[by])))
      .filter(({ title, venueName }) =>
        searchKey(`${title} ${venueName}`).includes(searchKey(query.get('search') ?? '')),
      )
      .map(({ rounds, teams, coHostIds, entries, rankings, ...event }) => ({ ...event, ...sizeOf({ rounds, teams }) }));
    return pageOf(events, query);
  },

  'POST /events 201'({ account, body }) {
    const build = () => checked(account, { ...newDraft(account), ...body });
    return wholeEvent(account, create(account, 'event', body, build));
  },

  'GET /events/:event': ({ account, event }) => ({ ...wholeEvent(account, event), role: 'owner' }),
  'PATCH /events/:event': ({ account, event, body }) =>
    wholeEvent(account, Object.assign(event, checked(account, { ...event, ...body }))),

  'DELETE /events/:event'({ account, event }) {
    refuseDeleting(event);
    account.event.delete(event.id);
  },

  'POST /events/:event/status'({ account, event, body: { from = event.status, ...step } }) {
    if (event.status === from && event.status !== step.status) move(account, event, step);
    return wholeEvent(account, event);
  },

  'POST /events/:event/teams 201'({ account, event, body: { teamId: id, name, colour, tableLabel = null } }) {
    const { id: teamId } = name
      ? (teamNamed(name, unmergedTeams(account)) ?? createTeam(account, { id, name, colour }))
      : recordOf(account, 'team', id);
    const place = () => wholeEvent(account, event).teams.find((team) => team.teamId === teamId);
    if (place()) return place();
    refuseIfOver(event);
    event.night.teams.push({ id: randomUUID(), eventId: event.id, teamId, tableLabel });
    return place();
  },

  'DELETE /events/:event/teams/:team': ({ account, event, team }) => withdraw(account, event, [team.id]),

  'GET /events/:event/repeats'({ account, event }) {
    const heard = diaryOf(account).filter((other) => other.lockedAt && other.venueName === event.venueName);
    const repeats = questionIdsOf(wholeEvent(account, event)).flatMap((questionId) => {
      const last = heard.findLast((other) => other.id !== event.id && questionIdsOf(other).includes(questionId));
      return last ? { questionId, eventId: last.id, ...pick(last, 'title', 'startsAt', 'timeZone') } : [];
    });
    return asList(repeats);
  },

  'GET /venues'({ account }) {
    const events = diaryOf(account).filter(({ status }) => status !== 'cancelled');
    const latest = events.filter(
      (event) => event === events.findLast(({ venueName }) => venueName === event.venueName),
    );
    return asList(latest.reverse().map((event) => venueOf(account, event)));
  },
};

/**
 * Event: `{id, ownerId, leagueId, leagueName, title, venueName, startsAt, timeZone, scoringMode, defaultPoints, status,
 * answerAfterEachQuestion, tieBreakPrompt, tieBreakAnswer, lockedAt, coHostIds, publicSlug, publishedAt, rounds, teams}`.
 *
 * Round: `{id, eventId, index, title, pointsPerQuestion, showStandings, breakAfter, usualCount, usualCategory,
 * questionIds, questions}`. Each of its questions has the fields of `COPIED_FIELDS`, with `id`, `imageKey`, `imageUrl`
 * and `correction`.
 *
 * Event team, in check-in order: `{id, eventId, teamId, name, colour, tableLabel}`.
 */
import { sql } from 'kysely';
import { oneOr404 } from '../core/records.js';
import { mediaLink } from '../media/mediaLinks.js';

/** What an event keeps of each question from the first time it goes live. */
export const COPIED_FIELDS = [
  'type',
  'prompt',
  'answer',
  'alternatives',
  'options',
  'clues',
  'category',
  'difficulty',
  'status',
  'sourceNote',
];

const selectEvent = (db, eventId) =>
  db
    .selectFrom('events')
    .leftJoin('leagues', 'leagues.id', 'events.leagueId')
    .selectAll('events')
    .select('leagues.name as leagueName')
    .select(
      sql`array(select accepted_by from invitations where event_id = events.id and accepted_by is not null)`.as(
        'coHostIds',
      ),
    )
    .where('events.id', '=', eventId);

const selectQuestions = (db, eventId) =>
  db
    .selectFrom('eventQuestions')
    .leftJoin('questions', 'questions.id', 'bankQuestionId')
    .select(['questionId', 'roundId', 'copy', 'copyImageKey', 'correction', 'imageKey', ...COPIED_FIELDS])
    .where('eventId', '=', eventId)
    .orderBy('position');

export const selectEventTeams = (db, eventId) =>
  db
    .selectFrom('eventTeams')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['eventTeams.id', 'eventId', 'teamId', 'name', 'colour', 'tableLabel'])
    .where('eventId', '=', eventId)
    .orderBy('arrival');

function asEventQuestion(deps, { questionId, roundId, copy, copyImageKey, ...inBank }) {
  const imageKey = copy ? copyImageKey : inBank.imageKey;
  return { id: questionId, ...inBank, ...copy, imageKey, imageUrl: mediaLink(deps, imageKey) };
}

/** The whole event. Access is the caller's to check. Inside a transaction, pass it as `deps.db`. */
export async function loadEvent(deps, eventId) {
  const { db } = deps;
  const event = await oneOr404(selectEvent(db, eventId), 'event');
  const rounds = await db.selectFrom('rounds').selectAll().where('eventId', '=', eventId).orderBy('index').execute();
  const questions = await selectQuestions(db, eventId).execute();
  return {
    rounds: rounds.map((round) => {
      const own = questions.filter((row) => row.roundId === round.id).map((row) => asEventQuestion(deps, row));
      return { questionIds: own.map((question) => question.id), questions: own, ...round };
    }),
    teams: await selectEventTeams(db, eventId).execute(),
    ...event,
  };
}

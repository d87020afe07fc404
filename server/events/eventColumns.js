import { eventProblems } from '@tallyho/rules/events';
import { tidy } from '@tallyho/rules/text';
import { refuseProblems } from '../core/errors.js';
import { oneOr404, ownedBy } from '../core/records.js';

/** The fields that an owner sets on an event, tidied and checked. */
export async function eventColumns(db, ownerId, event) {
  const columns = {
    title: tidy(event.title),
    venueName: tidy(event.venueName),
    startsAt: event.startsAt,
    timeZone: event.timeZone ?? 'UTC',
    leagueId: event.leagueId ?? null,
    scoringMode: event.scoringMode,
    defaultPoints: event.defaultPoints,
    answerAfterEachQuestion: event.answerAfterEachQuestion ?? false,
    tieBreakPrompt: event.tieBreakPrompt?.trim() || null,
    tieBreakAnswer: event.tieBreakAnswer ?? null,
  };
  refuseProblems(eventProblems(columns));
  if (columns.leagueId) {
    await oneOr404(db.selectFrom('leagues').select('id').$call(ownedBy(ownerId, columns.leagueId)), 'league');
  }
  return columns;
}

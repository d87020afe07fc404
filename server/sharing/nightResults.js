import { rankEvent } from '@tallyho/rules/rankings';
import { leadOf } from '@tallyho/rules/standings';
import { nextQuizSentence, nightStory } from '@tallyho/rules/story';
import { inSnapshot } from '../core/transactions.js';
import { loadEvent } from '../events/loadEvent.js';
import { requireCompleted } from '../events/refusals.js';
import { leagueStandings } from '../leagues/standings.js';
import { loadScoredNight } from '../scores/scoredNights.js';
import { resultsLink } from './publicLinks.js';
import { listShareAssets, ownWords, resultsVersion } from './shareAssets.js';

export async function loadNight(deps, eventId) {
  const event = await loadEvent(deps, eventId);
  const { entries } = await loadScoredNight(deps.db, eventId);
  return { event, entries, rankings: rankEvent(event, entries) };
}

/** The next scheduled event of this league or venue, or else the next draft. */
const nextEvent = ({ db, clock }, { ownerId, leagueId, venueName, startsAt }) =>
  db
    .selectFrom('events')
    .select(['startsAt', 'timeZone', 'venueName', 'status'])
    .where('ownerId', '=', ownerId)
    .where('status', 'in', ['draft', 'scheduled'])
    .where('startsAt', '>', new Date(Math.max(clock(), Date.parse(startsAt))))
    .where((eb) => eb.or([eb('leagueId', '=', leagueId), eb('venueName', '=', venueName)]))
    .orderBy((eb) => eb('status', '=', 'draft'))
    .orderBy('startsAt')
    .limit(1)
    .executeTakeFirst();

/**
 * Results: `{event, rankings, lead, story, draftDate, url, resultsVersion, shareAssets, ownWords}`, all that sharing a
 * night needs. The story announces only a scheduled date. `draftDate` is a draft's sentence, which the host may add.
 */
export const loadResults = (outside, eventId) =>
  inSnapshot(outside, async (deps) => {
    const night = await loadNight(deps, eventId);
    const { rounds, teams, ...event } = requireCompleted(night.event);
    const lead = event.leagueId && leadOf(await leagueStandings(deps.db, event.leagueId));
    const next = await nextEvent(deps, event);
    const isDraft = next?.status === 'draft';
    const now = deps.clock();
    return {
      event,
      rankings: night.rankings,
      lead,
      story: nightStory({ ...night, lead, next: !isDraft && next, now }),
      draftDate: isDraft ? nextQuizSentence(next, now) : null,
      url: resultsLink(deps, event).url,
      resultsVersion: await resultsVersion(deps.db, eventId),
      shareAssets: await listShareAssets(deps, eventId),
      ownWords: await ownWords(deps.db, eventId),
    };
  });

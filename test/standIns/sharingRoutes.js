import { randomUUID } from 'node:crypto';
import { inAskedOrder, questionResults } from '@tallyho/rules/questionResults';
import { shareAssetProblems } from '@tallyho/rules/sharing';
import { leadOf, rankLeague } from '@tallyho/rules/standings';
import { nightStory } from '@tallyho/rules/story';
import { conflict, refuseProblems } from '../../server/core/errors.js';
import { asList } from '../../server/core/records.js';
import { requireCompleted } from '../../server/events/refusals.js';
import { seasonOf } from './leagueRoutes.js';
import { entriesOf, imageUrlOf, linkOf, now, rankingsOf, wholeEvent } from './records.js';

function setPublished(prefix, record, publishedAt) {
  const link = linkOf(prefix, record);
  Object.assign(record, { publicSlug: link.publicSlug, publishedAt });
  return link;
}

const resultsVersion = ({ night }) => String(night.revision);
const currentAssets = (event) =>
  event.night.shareAssets.filter((asset) => asset.resultsVersion === resultsVersion(event));

export const sharingRoutes = {
  'POST /events/:event/publish': ({ event }) => setPublished('r', requireCompleted(event), now()),
  'DELETE /events/:event/publish': ({ event }) => setPublished('r', event, null),
  'POST /leagues/:league/publish': ({ league }) => setPublished('l', league, now()),
  'DELETE /leagues/:league/publish': ({ league }) => setPublished('l', league, null),

  // Unlike the server's, these never tell of the next night.
  'GET /events/:event/results'({ account, event }) {
    const whole = wholeEvent(account, requireCompleted(event));
    const { rounds, teams, ...outline } = whole;
    const rankings = rankingsOf(account, event);
    const lead = event.leagueId && leadOf(rankLeague(seasonOf(account, account.league.get(event.leagueId))));
    const { edited, description, resultsVersion: writtenFor } = event.night.shareAssets[0] ?? {};
    return {
      event: outline,
      rankings,
      lead,
      draftDate: null,
      story: nightStory({ event: whole, rankings, lead }),
      url: linkOf('r', event).url,
      resultsVersion: resultsVersion(event),
      shareAssets: currentAssets(event),
      ownWords: edited ? { description, resultsVersion: writtenFor } : null,
    };
  },

  'GET /events/:event/question-stats'({ account, event }) {
    const whole = wholeEvent(account, event);
    return asList(inAskedOrder(whole, questionResults(whole, entriesOf(event))));
  },

  'POST /media 201'() {
    const imageKey = randomUUID();
    return { imageKey, imageUrl: imageUrlOf(imageKey) };
  },

  'GET /events/:event/share-assets': ({ event }) => asList(currentAssets(event)),

  'POST /events/:event/share-assets 201'({ event, body }) {
    refuseProblems(shareAssetProblems(body));
    if (body.resultsVersion !== resultsVersion(event)) throw conflict('results_changed', 'The results have changed');
    const imageUrl = imageUrlOf(body.imageKey);
    const asset = { id: randomUUID(), eventId: event.id, edited: true, ...body, imageUrl, createdAt: now() };
    event.night.shareAssets = [asset, ...event.night.shareAssets.filter(({ format }) => format !== asset.format)];
    return asset;
  },
};

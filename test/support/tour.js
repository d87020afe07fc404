// Every screen of the app with its main modals, in an account that has played the sample season.
import { NIGHTS } from '../../dev/sampleQuestions.js';
import { playSampleSeason } from '../../dev/sampleSeason.js';
import { newEmail } from '../../server/testing/client.js';
import { answerEdit, planNight, sendEdits } from '../../server/testing/nights.js';
import { button, field } from './journey.js';

async function pasteRows(page) {
  await button(page, 'Paste rows').click();
  await field(page, 'Rows').fill('Round,Question,Answer\nRivers,Through Paris?,Seine\nRivers,Through Rome?,');
  await button(page, 'Preview').click();
}

/**
 * A stop has the `screen`'s name in src/navigation.js, its `path` under /app/ given the season, a text that it `shows`
 * once loaded, and its `modals`: for each, the names of the buttons that lead to it. One that no address opens has
 * `enter(page)`, and one that needs a paired TV names its event in `displayOf`.
 */
export const STOPS = [
  { screen: 'SignIn', path: () => 'sign-in', shows: 'Get a code', signedOut: true },
  { screen: 'Display', path: () => 'tv', shows: 'tap Remote and scan', signedOut: true },
  { screen: 'Home', path: () => '', shows: 'Anchor League', modals: [['New event'], ['New league']] },
  { screen: 'Events', path: () => 'events', shows: 'Quiz Night 1' },
  {
    screen: 'Event',
    part: 'rounds',
    path: ({ scheduled }) => `events/${scheduled.id}?tab=rounds`,
    shows: 'Add round',
    modals: [['Add round'], ['From bank'], ['More', 'Print'], ['Go live']],
  },
  {
    screen: 'Event',
    part: 'details',
    path: ({ scheduled }) => `events/${scheduled.id}?tab=details`,
    shows: '@example.org',
  },
  { screen: 'Event', part: 'teams', path: ({ live }) => `events/${live.id}?tab=teams`, shows: 'checked in' },
  {
    screen: 'Event',
    part: 'places',
    path: ({ completed }) => `events/${completed.id}`,
    shows: 'Corner Table',
    modals: [['More']],
  },
  {
    screen: 'Scoring',
    part: 'sheet',
    path: ({ live }) => `events/${live.id}/scoring?round=1&view=sheet`,
    shows: 'All right',
    modals: [
      ['Rankings'],
      ['More', 'Bonus or penalty', 'Corner Table'],
      ['More', 'Tie-break'],
      ['More', 'Add a late team'],
    ],
  },
  {
    screen: 'Scoring',
    part: 'grid',
    path: ({ live }) => `events/${live.id}/scoring?round=2&view=grid`,
    shows: 'Corner Table',
  },
  {
    screen: 'Scoring',
    part: 'totals',
    path: ({ live }) => `events/${live.id}/scoring?round=2&view=totals`,
    shows: 'Corner Table',
  },
  {
    screen: 'Remote',
    path: ({ live }) => `events/${live.id}/remote`,
    shows: 'Pair a display',
    modals: [['Pair a display'], ['More', 'Standings and breaks']],
  },
  {
    screen: 'Remote',
    part: 'paired',
    path: ({ presented }) => `events/${presented.id}/remote`,
    displayOf: ({ presented }) => presented,
    shows: 'Display connected',
    modals: [['Jump to slide']],
  },
  { screen: 'Present', path: ({ live }) => `events/${live.id}/present`, shows: 'Corner Table' },
  { screen: 'Pair', path: () => 'pair/ABC234', shows: 'Which event should it show?' },
  {
    screen: 'Share',
    path: ({ completed }) => `events/${completed.id}/share`,
    shows: 'Unpublish',
    modals: [['Unpublish']],
  },
  { screen: 'Leagues', path: () => 'leagues', shows: 'Anchor League' },
  { screen: 'League', part: 'race', path: ({ league }) => `leagues/${league.id}?tab=race`, shows: /^Start$/ },
  {
    screen: 'League',
    part: 'table',
    path: ({ league }) => `leagues/${league.id}`,
    shows: 'Corner Table',
    modals: [['Corner Table'], ['More']],
  },
  {
    screen: 'Teams',
    path: () => 'teams',
    shows: 'Corner Table',
    modals: [['New team'], ['More for Corner Table', 'Merge into another team']],
  },
  {
    screen: 'Questions',
    path: () => 'questions',
    shows: /\d+ questions/i,
    modals: [['New question'], ['Filters'], ['Generate with AI']],
  },
  { screen: 'Import', path: () => 'questions/import', shows: 'Choose a file' },
  {
    screen: 'Import',
    part: 'preview',
    path: () => 'questions/import',
    enter: pasteRows,
    shows: 'Rows left out',
    modals: [['Import as an event']],
  },
  {
    screen: 'Settings',
    path: () => 'settings',
    shows: 'Quiz Night',
    modals: [['Edit profile'], ['Default points'], ['Delete account']],
  },
];

/** Gives the sample season's league and an event in each status, the league and the completed one being public. */
export async function prepareTour(host) {
  await playSampleSeason(host, newEmail());
  const firstOf = async (path) => (await host.get(path)).items[0];
  const [league, scheduled, completed] = await Promise.all(
    ['/leagues', '/events?status=scheduled', '/events?status=completed'].map(firstOf),
  );
  const teams = ['Corner Table', 'Educated Guessers', 'Crisps for Dinner'];
  const live = await planNight(host, { teams, rounds: NIGHTS.at(-1) });
  await sendEdits(
    host,
    live,
    teams.map((team) => answerEdit(live, team, 0, 0)),
  );
  const presented = await planNight(host, { teams, rounds: NIGHTS[0] });
  const publish = async (path) => (await host.post(`${path}/publish`)).url;
  const publicPages = [await publish(`/events/${completed.id}`), await publish(`/leagues/${league.id}`)];
  return { host, league, scheduled, live, presented, completed, publicPages };
}

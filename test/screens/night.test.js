import {
  SCIENCE,
  TABLET,
  expectShown,
  hostDevice,
  newDevice,
  openApp,
  quitApps,
  server,
  tap,
  type,
  wait,
} from './phone.js';
import { buildDeck } from '@tallyho/rules/deck';
import { pairingPath } from '@tallyho/rules/pairing';
import { SECOND } from '@tallyho/rules/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { createLeague, thursday } from '../../server/testing/leagues.js';
import { advance, answerEdit, planNight, playNight, sendEdits } from '../../server/testing/nights.js';
import { SLOW_ANSWER } from '../standIns/network.js';

const totalsOnServer = async ({ api }, event) =>
  (await api.get(`/events/${event.id}/rankings`)).items.map(({ name, total }) => `${name} ${total}`);

test('a round is marked in all three views, ranked, completed and shared', async () => {
  const phone = await hostDevice();
  const event = await planNight(phone.api, { rounds: SCIENCE, teams: ['Alpha', 'Bravo', 'Charlie'] });
  await openApp(phone);
  expectShown('The Anchor · 3 teams · round 1 of 1');

  await tap('Score', 'Alpha, question 1');
  await type('Alpha, question 4, clue', '2');
  await tap('Alpha, question 4', 'Grid', 'Bravo, question 2');
  await type('Bravo, question 3, wager', '7');
  await tap('Bravo, question 3, wrong', 'Totals', '9', 'Rankings');
  expect(screen.getByLabelText('Rankings')).toHaveTextContent(['1Charlie9', '2Alpha7', '3Bravo−3'].join(''));
  expect(await totalsOnServer(phone, event)).toEqual(['Charlie 9', 'Alpha 7', 'Bravo -3']);

  await tap('Bravo', 'History');
  expectShown('Ranked 3 of 3', 'Wrong · Wager 7');
  await tap('Close', 'More', 'Close scoring');
  expectShown('Science: a Bet is not marked for Alpha');
  await tap('Close scoring', 'Complete', 'Complete');
  await wait();
  await tap('Share');
  expectShown('Published', 'Hardest');
  expect(setStringAsync.mock.lastCall[0]).toMatch(/Charlie won Thursday Quiz.*\/r\/\w+$/s);
  expect(shareAsync.mock.lastCall[0]).toMatch(/^file:.*Thursday-Quiz.*\.jpg$/);
  expect((await phone.api.get(`/events/${event.id}/share-assets`)).total).toBe(1);
});

test('marks wait through no network, a restart, a refusing server and a slow one', async () => {
  const phone = await hostDevice();
  const event = await planNight(phone.api);
  await openApp(phone, `events/${event.id}/scoring?view=grid`);
  server.setNetwork('offline');
  await tap('Alpha, question 1', 'Alpha, question 2', 'Alpha, question 3', 'Bravo, question 1');
  expectShown('Offline · 4 pending changes');

  quitApps();
  await openApp(phone);
  await tap('Score');
  server.setNetwork('refusing');
  await wait(3 * SECOND);
  await tap('Offline · 4 pending changes');
  expectShown('Bravo · Round 1, question 1');
  await tap('Close');

  server.setNetwork('online');
  await wait(3 * SECOND);
  expect(screen.queryByText(/pending/)).toBeNull();
  expect(await totalsOnServer(phone, event)).toEqual(['Alpha 3', 'Bravo 1']);

  server.setNetwork('slow');
  await tap('Bravo, question 2');
  expect(screen.getByLabelText('Bravo, question 2')).toBeChecked();
  await wait(SLOW_ANSWER - SECOND);
  expectShown('Sending 1 pending change');
  await wait(SECOND);
  expect(screen.queryByText(/pending/)).toBeNull();
});

test("the remote's Next reaches a paired display, which keeps its slide through a drop", async () => {
  const phone = await hostDevice();
  const event = await planNight(phone.api, { rounds: SCIENCE });
  const display = await openApp(newDevice(), 'tv');
  await tap(/^Copy the pairing code/);
  await openApp(phone, `events/${event.id}/remote`);
  expectShown('Display offline');

  await tap('Pair a display');
  await type('Pairing code', setStringAsync.mock.lastCall[0]);
  await tap('Pair');
  await wait(SECOND);
  await tap('Next', 'Next');
  expectShown('Femur', 'Only you see this');
  expect(display.getByText(/longest bone/)).toBeTruthy();
  expect(display.queryByText('Femur')).toBeNull();

  server.setNetwork('offline');
  await wait(2 * SECOND);
  expectShown('Display offline');
  expect(display.getAllByText(/longest bone|Resume presentation/)).toHaveLength(2);
  server.setNetwork('online');
  await wait(2 * SECOND);
  await tap('Reveal answer');
  expect(display.getByText('Femur')).toBeTruthy();
});

test("a display is paired by its link, and another by the app's own scanner", async () => {
  const phone = await hostDevice();
  const event = await planNight(phone.api);
  const [linked, scanned] = [await phone.api.post('/pairings'), await phone.api.post('/pairings')];
  const askForCamera = jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: true });
  await openApp(phone, `pair/${linked.code}`);
  await tap('Thursday Quiz', 'More', 'Displays');
  expectShown('Remote', linked.code);

  await tap('Pair a display');
  expect(askForCamera).not.toHaveBeenCalled();
  await tap('Scan its QR code');
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', {
    data: phone.api.urlOf(pairingPath(scanned.code)),
  });
  await wait();
  expect(await phone.api.post('/pairings/poll', scanned)).toMatchObject({ eventId: event.id });
});

test('a tablet presents every kind of slide by itself', async () => {
  const tablet = await hostDevice();
  const { api } = tablet;
  const tieBreak = { tieBreakPrompt: 'How many bones?', tieBreakAnswer: 206 };
  const plan = { rounds: [{ ...SCIENCE[0], breakAfter: true }], leagueId: (await createLeague(api)).id, ...tieBreak };
  const event = await planNight(api, plan);
  await sendEdits(api, event, [answerEdit(event, 'Alpha', 0, 0), answerEdit(event, 'Bravo', 0, 0, { correct: false })]);
  await advance(api, event.id, 'completed');
  await api.post(`/events/${event.id}/publish`);

  await openApp(tablet, `events/${event.id}/present`, TABLET);
  for (const { kind } of buildDeck(await api.get(`/events/${event.id}`))) {
    fireEvent.press(screen.getByTestId(new RegExp(`^${kind}/`)), { nativeEvent: { pageX: TABLET.width / 2 } });
    await wait();
  }
  expectShown('Thanks for playing');
});

test('a league shows its table, its race and the nights of a team, and starts its next season', async () => {
  const phone = await hostDevice();
  const league = await createLeague(phone.api, { rankingRule: 'placementPoints' });
  await playNight(phone.api, { Alpha: 7, Bravo: 5 }, { leagueId: league.id, startsAt: thursday(0) });
  await openApp(phone);
  await tap('All leagues', 'Winter League', '1. Alpha, played 1, points 2');
  expectShown('Thu 2 Jan 2025 · scored 7 · 2 teams');

  await tap('Close', 'Race');
  const chart = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout).at(-1);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  await wait();
  expect(screen.getByLabelText('Points night by night. Alpha: 2. Bravo: 1')).toBeOnTheScreen();

  await tap('More', 'Start next season', 'Save');
  expectShown('1 Apr 2025 – 30 Jun 2025', 'No results yet');
});

// The three views as phones run them: no focus follows a tap, and the grid scrolls through another branch.
import { NavigationContext } from '@react-navigation/native';
import { indexEvent, readEdit } from '@tallyho/rules/edits';
import { entryKey } from '@tallyho/rules/entries';
import { hues } from '@tallyho/rules/palette';
import { rankEvent } from '@tallyho/rules/rankings';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { OverlayContext } from '../../hooks/useOverlays.js';
import { ScoreboardContext } from '../../hooks/useScoreboard.js';
import { createScoreboard } from '../../services/scoring/scoreboard.js';
import { GridView } from './grid/GridView.js';
import { SheetView } from './sheet/SheetView.js';
import { TotalsView } from './totals/TotalsView.js';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.useFakeTimers();

const questions = ['standard', 'bet'].map((type) => ({ id: type, type, answer: 'Femur', alternatives: [], clues: [] }));
const round = {
  id: 'r1',
  index: 0,
  title: 'Science',
  pointsPerQuestion: 2,
  questions,
  questionIds: ['standard', 'bet'],
};

async function show(RoundView, names = ['Alpha', 'Bravo']) {
  const teams = names.map((name) => ({ teamId: name, name, colour: hues.blue }));
  const event = { status: 'live', scoringMode: 'checkbox', rounds: [round], teams };
  const saved = new Map();
  const tick = jest.fn();
  const toast = jest.fn();

  function night() {
    const entries = [...saved.values()];
    return { event, entries, rankings: rankEvent(event, entries), save };
  }

  function save(edits) {
    for (const edit of edits) saved.set(entryKey(edit), readEdit(edit, indexEvent(event)).entry);
    board.follow(night());
    return true;
  }

  const board = createScoreboard(night(), { tick, toast });
  render(
    <NavigationContext value={{ setParams() {} }}>
      <OverlayContext value={{ toast }}>
        <ScoreboardContext value={board}>
          <RoundView round={round} />
        </ScoreboardContext>
      </OverlayContext>
    </NavigationContext>,
  );
  await screen.findByText(/0 of . entered/);
  const totals = () => teams.map(({ teamId }) => board.store.getState().rowsByTeam.get(teamId).total);
  return { board, tick, toast, save, totals };
}

const tap = (label) => act(async () => fireEvent.press(screen.queryByLabelText(label) ?? screen.getByText(label)));

test.each([
  ['grid', GridView],
  ['sheet', SheetView],
])('the %s saves a tick, and a typed wager with its verdict', async (name, RoundView) => {
  const { tick, totals } = await show(RoundView);
  await tap('Alpha, question 1');
  fireEvent.changeText(screen.getByLabelText('Alpha, question 2, wager'), '7');
  await tap('Alpha, question 2, wrong');
  expect(totals()).toEqual([-5, 0]);
  expect(tick).toHaveBeenCalledTimes(2);
});

test('the keypad of totals moves on by itself', async () => {
  const { totals } = await show(TotalsView);
  for (const key of ['6', 'Add a half', '9']) await tap(key);
  expect(totals()).toEqual([6.5, 9]);
});

test('Undo leaves a mark that another scorer has changed since', async () => {
  const { save, toast, totals } = await show(TotalsView);
  await tap('6');
  act(() => save([{ kind: 'roundTotal', teamId: 'Alpha', roundId: round.id, points: 8 }]));
  await tap('Undo');
  expect(totals()).toEqual([8, 0]);
  expect(toast.mock.lastCall[0]).toMatch(/^Not undone/);
});

test('totals go down the list in order, past no team that another scorer is resting on', async () => {
  const { board, totals } = await show(TotalsView, ['Alpha', 'Bravo', 'Charlie']);
  act(() => board.store.setState({ scorers: [{ name: 'Helper', teamId: 'Bravo', roundId: round.id }] }));
  for (const key of ['6', '9', '3']) await tap(key);
  expect(totals()).toEqual([6, 9, 3]);
});

test('a Bet that "All right" had to leave is pointed out until it is marked', async () => {
  const { save } = await show(SheetView);
  await tap('All right');
  expect(screen.getByText('Still to mark: Q2')).toBeVisible();
  await tap('Next team');
  expect(screen.getByText('Missing: Bravo · Unfinished: Alpha')).toBeVisible();
  act(() => save([{ teamId: 'Alpha', questionId: 'bet', wager: 3, correct: false }]));
  expect(screen.getByText('Missing: Bravo')).toBeVisible();
});

import { OPENING_STATE, showOf } from '@tallyho/rules/presentation';
import { questionContent } from '@tallyho/rules/questions';
import { visibleSlide } from '@tallyho/rules/slides';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { hues } from '../../theme.js';
import { Slide } from './Slide.js';

jest.mock('@react-native-community/datetimepicker', () => ({}));

const questions = [
  { type: 'multipleChoice', prompt: 'Which is a noble gas?', options: ['Nitrogen', 'Argon'], answer: 'Argon' },
  { type: 'bet', category: 'Anatomy', prompt: 'Which bone is the longest?', answer: 'Femur' },
  { type: 'cascading', prompt: 'Name the element', clues: ['Its ore is cinnabar', 'It is Hg'], answer: 'Mercury' },
].map((question, id) => ({ id, ...questionContent(question) }));

const event = {
  title: 'Thursday Quiz',
  venueName: 'The Anchor',
  startsAt: '2027-01-07T19:30:00Z',
  status: 'completed',
  publishedAt: '2027-01-07T22:00:00Z',
  leagueId: 'winter',
  leagueName: 'Winter League',
  defaultPoints: 0,
  tieBreakPrompt: 'How many steps?',
  tieBreakAnswer: 0,
  rounds: [{ id: 'science', title: 'Science', questions, showStandings: true, breakAfter: true }],
  teams: ['Alpha', 'Bravo'].map((name) => ({ teamId: name, name, colour: hues.blue })),
};

/** A browser forgives a stray 0 outside a Text, but a phone does not. */
function strayText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(strayText);
}

test('a phone draws every kind of slide', async () => {
  jest.useFakeTimers();
  Object.assign(View.prototype, { offsetWidth: 844, offsetHeight: 390 });
  const entries = [
    { kind: 'roundTotal', teamId: 'Alpha', roundId: 'science', points: 7 },
    { kind: 'tieBreak', teamId: 'Bravo', guess: 0 },
  ];
  const show = showOf(event, entries, { resultsUrl: 'https://quiz.example.org/r/night' });
  const countdown = { seconds: 600, endsAt: Date.now() };

  const headings = new Set();
  for (const slideIndex of show.deck.keys()) {
    const slide = visibleSlide(show, { ...OPENING_STATE, slideIndex });
    render(<Slide moves slide={slide} countdown={countdown} />);
    headings.add((await screen.findByRole('heading')).props.children);
    expect(strayText(screen.toJSON())).toEqual([]);
    expect(screen.getByText("Time's up")).toBeOnTheScreen();
  }

  expect([...headings]).toEqual([
    'Thursday Quiz',
    'Science',
    'Which is a noble gas?',
    'Anatomy',
    'Which bone is the longest?',
    'Name the element',
    'Hand in your sheets',
    'Standings',
    'Time for a break',
    'How many steps?',
    'Final standings',
    'In second place',
    "Tonight's winners",
    'Winter League',
    'Thanks for playing',
  ]);
});

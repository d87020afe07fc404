import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { COMMANDS, OPENING_STATE, applyCommand, relocate } from './presentation.js';
import { visibleSlide } from './slides.js';
import { afterCommands, namedTeams, presentedEvent, showAfter, stateAt } from './testing/presentedNight.js';

const outline = ({ deck }) => deck.map(({ kind, part }) => kind + (part || '')).join(' ');
const ranksOn = (show, state) => visibleSlide(show, state).rows.map((row) => row.rank);

test('the deck runs from the title through each round to the winner', () => {
  assert.equal(
    outline(showAfter([], { teams: namedTeams(11), tieBreakPrompt: 'How many?', tieBreakAnswer: 0 })),
    'title roundIntro question wager question handIn answer answer standings standings1 break ' +
      'roundIntro question1 question2 handIn answer standings standings1 ' +
      'tieBreak tieBreakAnswer final1 final podium3 podium2 podium1',
  );
  const music = { id: 'r1', showStandings: false, questions: [] };
  assert.equal(
    outline(showAfter([], { teams: namedTeams(2), rounds: [music] })),
    'title roundIntro handIn final podium2 podium1',
  );
});

test('a reveal shows the answer but no later clue, and lasts until the slide is left', () => {
  const show = showAfter();
  const revealed = afterCommands(show, stateAt(show, 'question', 'r2'), 'reveal', 'reveal');
  const { answer, clues } = visibleSlide(show, revealed);
  assert.equal(answer.text, 'clues!');
  assert.deepEqual(clues, [
    { text: 'x', points: 3 },
    { text: null, points: 1.5 },
  ]);
  assert.equal(afterCommands(show, revealed, 'standings', 'standings', 'blank', 'blank').revealed, true);
  assert.equal(visibleSlide(show, afterCommands(show, revealed, 'next', 'back')).answer, null);
  assert.equal(afterCommands(show, stateAt(show, 'wager'), 'reveal').revealed, false);
});

test('Next and Back turn the pages of the standings overlay and then close it, leaving the deck alone', () => {
  const show = showAfter([], { teams: namedTeams(21) });
  const start = stateAt(show, 'question');
  const from = (...names) => visibleSlide(show, afterCommands(show, start, 'standings', ...names)).from;
  assert.deepEqual([from(), from('next'), from('next', 'next'), from('next', 'back')], [1, 11, 21, 1]);
  for (const names of [['back'], ['standings'], ['next', 'next', 'next']]) {
    assert.deepEqual({ ...afterCommands(show, start, 'standings', ...names), seq: start.seq }, start);
  }
});

test("a voided question's slides are skipped both ways", () => {
  const show = showAfter([], {}, [{ kind: 'void', questionId: 'bet', voided: true }]);
  assert.equal(visibleSlide(show, afterCommands(show, stateAt(show, 'question'), 'next')).kind, 'handIn');
  assert.equal(visibleSlide(show, afterCommands(show, stateAt(show, 'standings'), 'back')).answer.text, 'q1!');
});

test('the finale holds the podium back, and skips a place that a shared rank leaves empty', () => {
  const show = showAfter([[9, 7, 7, 1]]);
  const final = stateAt(show, 'final');
  assert.deepEqual([ranksOn(show, final), visibleSlide(show, final).heldBack], [[4], 3]);
  assert.deepEqual(ranksOn(show, afterCommands(show, final, 'next')), [2, 2]);
  assert.deepEqual(ranksOn(show, afterCommands(show, final, 'next', 'next', 'next')), [1, 2, 2]);
});

test("a round's standings leave out later rounds, which the overlay counts", () => {
  const show = showAfter([
    [4, 3, 2, 1],
    [0, 0, 0, 9],
  ]);
  const state = stateAt(show, 'standings');
  const leader = (slide) => [slide.rows[0].name, slide.afterRound];
  assert.deepEqual(leader(visibleSlide(show, state)), ['T1', 1]);
  assert.deepEqual(leader(visibleSlide(show, afterCommands(show, state, 'standings'))), ['T4', 2]);
});

test('when its slide leaves the deck, the room goes back and never on', () => {
  const before = showAfter([], { tieBreakPrompt: 'How many?' });
  const [first, second] = presentedEvent().rounds;
  function landing(state, rounds = [first, second]) {
    const show = showAfter([], { rounds });
    const { slideIndex, revealed } = relocate(show, state);
    return [show.deck[slideIndex].kind, show.deck[slideIndex].round?.id, revealed];
  }
  const revealed = afterCommands(before, stateAt(before, 'question'), 'reveal');
  assert.deepEqual(landing(revealed, [{ ...first, questions: first.questions.slice(1) }]), ['roundIntro', 'r1', false]);
  assert.deepEqual(landing(revealed, [second]), ['title', undefined, false]);
  assert.deepEqual(landing(revealed, [second, first]), ['question', 'r1', true]);
  assert.deepEqual(landing(stateAt(before, 'break'), [{ ...first, breakAfter: false }, second]), [
    'standings',
    'r1',
    false,
  ]);
  assert.deepEqual(landing(stateAt(before, 'tieBreak')), ['standings', 'r2', false]);
});

test('any commands keep the state inside the deck, and raise seq by one unless refused', () => {
  const show = showAfter([[5, 5, 1]], { teams: namedTeams(12), tieBreakPrompt: 'How many?', tieBreakAnswer: 7 });
  const number = fc.oneof(fc.integer({ min: -2, max: 30 }), fc.constantFrom(1.5, 4000, undefined));
  const commands = fc.array(fc.record({ cmd: fc.constantFrom(...COMMANDS), slideIndex: number, seconds: number }));
  function step(state, command) {
    const next = applyCommand(show, state, command, 0);
    if (!next) return state;
    assert.equal(next.seq, state.seq + 1);
    assert.deepEqual(relocate(show, next), next);
    assert.equal(visibleSlide(show, next).kind === 'blank', next.blanked);
    return next;
  }
  fc.assert(
    fc.property(commands, (list) => void list.reduce(step, OPENING_STATE)),
    { seed: 11, numRuns: 300 },
  );
});

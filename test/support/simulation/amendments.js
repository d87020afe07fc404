// One phone's changes to the event itself. The last of each kind must stand in the end, unless the phone was told no.
import assert from 'node:assert/strict';

const ghostsIn = (event) => event.teams.find(({ name }) => name === 'Ghosts');

const KINDS = [
  {
    read: (event) => event.tieBreakAnswer,
    make: ({ setTieBreak }, event, number) => setTieBreak({ tieBreakPrompt: 'How many?', tieBreakAnswer: number }),
  },
  {
    read: (event) => event.rounds[0].questions[0].correction,
    make: ({ correctQuestion }, event, number) =>
      correctQuestion({ questionId: event.rounds[0].questionIds[0], correction: `Also ${number}` }),
  },
  {
    read: (event) => Boolean(ghostsIn(event)),
    make: ({ addTeam, removeTeam }, event) =>
      ghostsIn(event) ? removeTeam(ghostsIn(event)) : addTeam({ name: 'Ghosts' }),
  },
];

export function createAmendments(chance) {
  const wanted = new Map();
  let count = 0;

  function makeOne(phone) {
    const { store, actions } = phone.night();
    if (store.getState().event?.status !== 'live') return;
    const kind = chance.pick(KINDS);
    kind.make(actions, store.getState().event, (count += 1)).catch(() => wanted.delete(kind));
    wanted.set(kind, kind.read(store.getState().event));
  }

  const check = (event) => wanted.forEach((value, { read }) => assert.equal(read(event), value, 'A step went astray'));
  return { makeOne, check };
}

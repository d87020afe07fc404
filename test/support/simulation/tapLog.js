// What was tapped, and what must follow from it. It uses nothing of rules/: each tap has a number of its own, and is
// known by that number wherever it turns up.
import assert from 'node:assert/strict';

const numberOf = (entry) => entry?.points ?? entry?.guess;

/** By the team's name, since a team added offline may end up under another id. */
function cellOf(entry, event) {
  const team = event.teams.find(({ teamId }) => teamId === entry.teamId);
  return [entry.kind, team?.name.toLowerCase(), entry.questionId ?? entry.roundId ?? entry.adjustmentId].join();
}

const numbersByCell = ({ entries, event }) => new Map(entries.map((entry) => [cellOf(entry, event), numberOf(entry)]));

export function createTapLog() {
  const taps = [];

  /** Call it just before the tap, with what the phone shows. */
  function note(phone, shown, edit) {
    const cell = cellOf(edit, shown.event);
    const ownEarlier = taps.filter((tap) => tap.phone === phone && tap.cell === cell).map((tap) => tap.number);
    const replaced = [numbersByCell(shown).get(cell), ...ownEarlier];
    taps.push({ phone, cell, replaced, number: numberOf(edit), knewTheTime: !phone.clockWasChanged });
  }

  function checkStanding(someTaps, numbers, where) {
    for (const { cell, number, replaced } of someTaps) {
      assert.ok(numbers.has(cell), `Mark ${number} is missing ${where}`);
      assert.ok(!replaced.includes(numbers.get(cell)), `Mark ${number} lost to one that it replaced, ${where}`);
    }
  }

  function checkPhone(phone, shown) {
    const own = taps.filter((tap) => tap.phone === phone);
    checkStanding(own, numbersByCell(shown), 'on its phone');
  }

  function checkServer({ event, entries, history }) {
    const counted = history.filter(({ outcome }) => outcome === 'applied' || outcome === 'superseded').map(numberOf);
    assert.deepEqual(counted.sort(), taps.map((tap) => tap.number).sort(), 'Marks are missing from the history');
    const numbers = numbersByCell({ event, entries });
    checkStanding(taps, numbers, 'on the server');
    for (const [cell, number] of numbers) {
      const rivals = taps.filter((tap) => tap.cell === cell);
      if (rivals.every((tap) => tap.knewTheTime)) assert.equal(number, rivals.at(-1).number, 'Marks are out of order');
    }
  }

  return { note, checkPhone, checkServer, nextNumber: () => (taps.length + 1) / 2 };
}

import { findEntry, placeOf } from '@tallyho/rules/cells';
import { roundMaximum } from '@tallyho/rules/points';
import { useState } from 'react';
import { useCursor, useCursorState } from '../../../hooks/useCellCursor.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useBoardEvent, useLastAction, useTeamEntries } from '../../../hooks/useScoreboard.js';
import { useUndoKey } from '../UndoButton.js';
import { DigitKeypad } from '../cells/DigitKeypad.js';
import { Keys, numberKeys } from '../cells/Keys.js';

const ROOM_FOR_TWENTY = 740;

/** A round worth more than ten gets more keys, where the screen has room for them. */
function highestKey(maximum, height) {
  if (maximum <= 10 || height < ROOM_FOR_TWENTY) return 10;
  return maximum <= 15 ? 15 : 20;
}

/** The cursor has moved on by the time a half is added, so it goes to the total just entered unless one is in hand. */
function useHalfKey(round, inHand) {
  const cursor = useCursor();
  const last = useLastAction((action) => action?.cell);
  const justEntered = last?.part === 'total' && last.round.id === round.id ? last : null;
  const entries = [...useTeamEntries(inHand?.teamId), ...useTeamEntries(justEntered?.teamId)];
  const totalIn = (cell) => cell && findEntry(entries, placeOf(cell));
  const cell = [inHand, justEntered].find(totalIn);
  return {
    text: '+½',
    label: 'Add a half',
    disabled: !cell,
    onPress: () => cursor.saveNumber(cell, String(totalIn(cell).points + 0.5)),
  };
}

export function TotalsKeypad({ round, flat }) {
  const cursor = useCursor();
  const event = useBoardEvent();
  const { height } = useLayout();
  const inHand = useCursorState((state) => state.cell);
  const [typing, setTyping] = useState(false);
  const halfKey = useHalfKey(round, inHand);
  const undoKey = useUndoKey();

  if (typing && inHand) {
    return (
      <DigitKeypad
        flat={flat}
        leaveKey={{ icon: 'gesture-tap', label: 'One tap a team', onPress: () => setTyping(false) }}
      />
    );
  }
  const keys = [
    ...numberKeys(0, highestKey(roundMaximum(event, round), height), cursor.enter, !inHand),
    halfKey,
    { icon: 'dialpad', label: 'Type another number', disabled: !inHand, onPress: () => setTyping(true) },
    undoKey,
    { text: 'Skip', disabled: !inHand, onPress: () => cursor.move('next') },
  ];
  return <Keys flat={flat} keys={keys} />;
}

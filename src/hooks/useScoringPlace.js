import { useNavigation, useRoute } from '@react-navigation/native';
import { isRoundMarked } from '@tallyho/rules/marking';
import { roundToMark } from '@tallyho/rules/markingOrder';
import { useEffect, useState } from 'react';
import { useLayout } from './useLayout.js';
import { useBoardEvent, useScoreboard } from './useScoreboard.js';

export const VIEW_TABS = [
  { value: 'grid', label: 'Grid' },
  { value: 'sheet', label: 'Sheet' },
  { value: 'totals', label: 'Totals' },
];

// A host who goes to the remote and back finds the view that they left.
const lastViews = new Map();

export function useShowRound() {
  const navigation = useNavigation();
  return (round) => navigation.setParams({ round: round.index + 1 });
}

/** The round and the view in hand, both kept in the address. A round with no questions has only Totals. */
export function useScoringPlace() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const board = useScoreboard();
  const { id, rounds } = useBoardEvent();
  const showRound = useShowRound();
  const { isWide } = useLayout();
  // Coming back from another screen may drop the round from the address.
  const [lastIndex, setLastIndex] = useState(() => roundToMark(board.store.getState().rankings));
  const round = rounds[params.round - 1] ?? rounds[lastIndex] ?? rounds[0];
  if (round.index !== lastIndex) setLastIndex(round.index);
  const view =
    VIEW_TABS.find(({ value }) => value === params.view)?.value ?? lastViews.get(id) ?? (isWide ? 'grid' : 'sheet');
  const number = round.index + 1;

  useEffect(() => {
    lastViews.set(id, view);
    if (Number(params.round) !== number || params.view !== view) navigation.setParams({ round: number, view });
  }, [navigation, id, params.round, params.view, number, view]);

  /** A fresh pile of sheets starts from the top. In any other round, the team in hand stays. */
  function setRound(chosen) {
    showRound(chosen);
    if (!isRoundMarked(board.store.getState().rankings, chosen.index)) board.startOn(chosen);
  }

  return {
    round,
    view: round.questions.length === 0 ? 'totals' : view,
    setRound,
    setView: (chosen) => navigation.setParams({ view: chosen }),
  };
}

import { useLayout } from '../../hooks/useLayout.js';
import { useBoardEvent, useScoreboard } from '../../hooks/useScoreboard.js';
import { useShowRound } from '../../hooks/useScoringPlace.js';
import { Button } from '../base/index.js';

/**
 * What follows a round that is marked: the next one, or the rankings, where a phone has the tie-break and the close.
 * It never closes scoring itself, since it lies where a thumb has been tapping all night.
 */
export function NextStepButton({ round, otherwise = null, style }) {
  const showRound = useShowRound();
  const board = useScoreboard();
  const { rounds, status } = useBoardEvent();
  const { isWide } = useLayout();
  const next = rounds[round.index + 1];

  function startNextRound() {
    showRound(next);
    board.startOn(next);
  }

  if (status !== 'live' || (!next && isWide)) return otherwise;
  if (next) return <Button title="Next round" onPress={startNextRound} style={style} />;
  return <Button title="Finish" onPress={() => board.open('rankings')} style={style} />;
}

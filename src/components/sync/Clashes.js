import { formatPoints } from '@tallyho/rules/points';
import { useClashes } from '../../hooks/useClashes.js';
import { useEvent } from '../../hooks/useNight.js';
import { describeTarget, describeValue } from '../../utils/describeEdit.js';
import { Button } from '../base/index.js';
import { ChangeList, ChangeRow } from './ChangeList.js';

export function Clashes({ eventId }) {
  const { data: event } = useEvent(eventId);
  const { clashes, pointsUnder, undo, keep } = useClashes(eventId);

  const whatLost = ({ type, winner, loser }) => {
    if (type === 'total') return `Replaces marks worth ${formatPoints(pointsUnder(winner))}`;
    return type === 'repeat' ? 'Repeats one given' : `Was: ${describeValue(loser)},`;
  };

  function row(clash) {
    const about = describeTarget(clash.winner, event);
    const value = `${describeValue(clash.winner)}, by ${clash.winnerName}`;
    return (
      <ChangeRow key={clash.id} about={about} value={value} note={`${whatLost(clash)} by ${clash.loserName}`}>
        <Button variant="link" title="Undo" label={`Undo: ${about}`} onPress={() => undo([clash])} />
        <Button variant="link" title="Keep" label={`Keep: ${about}`} onPress={() => keep([clash])} />
      </ChangeRow>
    );
  }

  return (
    <ChangeList
      title="Scorers disagree"
      explanation="What is shown counts, unless one of you undoes it."
      items={clashes}
      renderItem={row}
    >
      {clashes.length > 1 && (
        <>
          <Button fill variant="quiet" title="Undo all" onPress={() => undo(clashes)} />
          <Button fill title="Keep all" onPress={() => keep(clashes)} />
        </>
      )}
    </ChangeList>
  );
}

import { useState } from 'react';
import { FlatList } from 'react-native';
import { useBoardEvent, useIsLocked, useTeamEntries } from '../../../hooks/useScoreboard.js';
import { signedPoints } from '../../../utils/scoreWords.js';
import { Button } from '../../base/index.js';
import { AdjustmentFormModal } from '../AdjustmentFormModal.js';
import { RoundMarks } from './RoundMarks.js';
import { ScorePart } from './ScorePart.js';

const Adjustments = ({ row: { teamId, name }, entries }) =>
  entries
    .filter((entry) => entry.kind === 'adjustment' && entry.points !== null)
    .map(({ adjustmentId, points, reason }) => (
      <ScorePart
        key={adjustmentId}
        title={[points < 0 ? 'Penalty' : 'Bonus', reason].filter(Boolean).join(': ')}
        points={signedPoints(points)}
        removal={{
          what: `the ${signedPoints(points)} of ${name}`,
          edits: [{ kind: 'adjustment', adjustmentId, teamId }],
        }}
      />
    ));

/** Everything that adds up to a team's total, from its ranking `row`. */
export function TeamMarks({ row }) {
  const { rounds } = useBoardEvent();
  const entries = useTeamEntries(row.teamId);
  const locked = useIsLocked();
  const [adjusting, setAdjusting] = useState(false);
  return (
    <>
      <FlatList
        tabIndex={0}
        data={rounds}
        keyExtractor={(round) => round.id}
        renderItem={({ item }) => <RoundMarks row={row} round={item} entries={entries} />}
        ListHeaderComponent={<Adjustments row={row} entries={entries} />}
      />
      {!locked && (
        <Button variant="quiet" icon="plus-minus-variant" title="Bonus or penalty" onPress={() => setAdjusting(true)} />
      )}
      {adjusting && <AdjustmentFormModal teamId={row.teamId} onClose={() => setAdjusting(false)} />}
    </>
  );
}

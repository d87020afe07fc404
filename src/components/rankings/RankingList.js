import { PODIUM_PLACES } from '@tallyho/rules/deck';
import { SEPARATION_LABELS } from '@tallyho/rules/rankings';
import { formatRank } from '@tallyho/rules/ranks';
import { useCallback } from 'react';
import { FlatList } from 'react-native';
import { useBoard, useScoreboard } from '../../hooks/useScoreboard.js';
import { useTeamRows } from '../../hooks/useTeamRows.js';
import { RankingRow } from './RankingRow.js';

/** Every team in order. A row opens that team's marks. */
export function RankingList() {
  const board = useScoreboard();
  const rankings = useBoard((state) => state.rankings);
  const { rowHeight, windowing } = useTeamRows();
  const openTeam = useCallback((teamId) => board.open('team', { teamId }), [board]);
  return (
    <FlatList
      role="region"
      aria-label="Rankings"
      data={rankings}
      renderItem={({ item: row }) => (
        <RankingRow
          teamId={row.teamId}
          name={row.name}
          rank={formatRank(row)}
          onPodium={row.rank <= PODIUM_PLACES}
          total={row.total}
          movement={row.movement}
          why={SEPARATION_LABELS[row.separatedBy]}
          height={rowHeight}
          onOpen={openTeam}
        />
      )}
      {...windowing}
    />
  );
}

import { ruleSentence } from '@tallyho/rules/leagues';
import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { Button, Card, CardHeading, EmptyState, QueryState, TopFirst } from '../base/index.js';
import { StandingsHeader, StandingsRow } from './StandingsRow.js';
import { TeamNightsModal } from './TeamNightsModal.js';

const ROWS_AT_A_TIME = 40;
const NARROW = 360;

/** `standings` is the query of `useStandings`. */
export function StandingsCard({ league, standings }) {
  const { width, hasLargeText } = useLayout();
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  const [openTeamId, setOpenTeamId] = useState(null);
  const { items = [], nightCount } = standings.data ?? {};
  const openRow = items.find((row) => row.teamId === openTeamId);

  const table = (
    <View>
      {!hasLargeText && <StandingsHeader />}
      <TopFirst>
        {items.slice(0, rowCount).map((row) => (
          <StandingsRow
            key={row.teamId}
            row={row}
            narrow={width < NARROW}
            stacked={hasLargeText}
            onOpen={setOpenTeamId}
          />
        ))}
      </TopFirst>
      {items.length > rowCount && (
        <Button variant="quiet" title="Show more teams" onPress={() => setRowCount(rowCount + ROWS_AT_A_TIME)} />
      )}
    </View>
  );
  const empty = (
    <EmptyState
      plain
      icon="podium"
      title="No results yet"
      message="Complete an event of this league, and the table fills itself in."
    />
  );

  return (
    <Card>
      <CardHeading
        title={nightCount > 0 ? `After ${countOf(nightCount, 'night')}` : 'Standings'}
        caption={ruleSentence(league)}
      />
      <QueryState plain quiet query={standings}>
        {() => (items.length > 0 ? table : empty)}
      </QueryState>
      {openRow && <TeamNightsModal league={league} row={openRow} onClose={() => setOpenTeamId(null)} />}
    </Card>
  );
}

import { ruleSentence } from '@tallyho/rules/leagues';
import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { AppText, Button, Card, EmptyState, QueryState, Stack } from '../base/index.js';
import { StandingsHeader, StandingsRow } from './StandingsRow.js';
import { TeamNightsModal } from './TeamNightsModal.js';

const ROWS_AT_A_TIME = 40;
const NARROW = 360;

/** `standings` is the query of `useStandings`. */
export function StandingsCard({ league, standings }) {
  const narrow = useLayout().width < NARROW;
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  const [openTeamId, setOpenTeamId] = useState(null);
  const { items = [], nightCount } = standings.data ?? {};
  const openRow = items.find((row) => row.teamId === openTeamId);

  const table = (
    <View>
      <StandingsHeader />
      {items.slice(0, rowCount).map((row) => (
        <StandingsRow key={row.teamId} row={row} narrow={narrow} onOpen={setOpenTeamId} />
      ))}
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
      <Stack gap={2}>
        <AppText role="heading" aria-level={2} variant="heading">
          {nightCount > 0 ? `After ${countOf(nightCount, 'night')}` : 'Standings'}
        </AppText>
        <AppText variant="caption">{ruleSentence(league)}</AppText>
      </Stack>
      <QueryState plain quiet query={standings}>
        {() => (items.length > 0 ? table : empty)}
      </QueryState>
      {openRow && <TeamNightsModal league={league} row={openRow} onClose={() => setOpenTeamId(null)} />}
    </Card>
  );
}

import { formatPoints } from '@tallyho/rules/points';
import { SEPARATION_LABELS } from '@tallyho/rules/rankings';
import { formatRank } from '@tallyho/rules/ranks';
import { StyleSheet } from 'react-native';
import { useRankings } from '../../hooks/useEvents.js';
import { colors } from '../../theme.js';
import { AppText, Card, CardHeading, QueryState } from '../base/index.js';
import { TeamLine, TeamList } from './TeamList.js';

export function FinalPlaces({ eventId }) {
  const rankings = useRankings(eventId);
  const lineOf = (row) => (
    <TeamLine
      key={row.teamId}
      team={row}
      note={SEPARATION_LABELS[row.separatedBy]}
      before={
        <AppText variant="heading" style={styles.rank}>
          {formatRank(row)}
        </AppText>
      }
    >
      <AppText variant="heading" color={colors.primary}>
        {formatPoints(row.total)}
      </AppText>
    </TeamLine>
  );
  return (
    <Card>
      <CardHeading title="Final standings" />
      <QueryState plain quiet query={rankings}>
        {({ items }) => <TeamList>{items.map(lineOf)}</TeamList>}
      </QueryState>
    </Card>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 30, textAlign: 'center' },
});

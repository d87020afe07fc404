import { useNavigation } from '@react-navigation/native';
import { formatLead } from '@tallyho/rules/standings';
import { memo } from 'react';
import { View } from 'react-native';
import { useDownload } from '../../hooks/useDownload.js';
import { useAttempt } from '../../hooks/useOverlays.js';
import { nightFileName } from '../../utils/nightFileName.js';
import { Card, MenuRow } from '../base/index.js';

/** Where a host goes from a night's results. */
export const AfterNightCard = memo(function AfterNightCard({ results: { event, lead } }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const download = useDownload();
  const scores = {
    path: `/events/${event.id}/scores.csv`,
    name: nightFileName(event, 'scores.csv'),
    mimeType: 'text/csv',
  };
  return (
    <Card>
      <View>
        {lead && (
          <MenuRow
            icon="trophy-outline"
            label={event.leagueName}
            hint={formatLead(lead)}
            onPress={() => navigation.navigate('League', { leagueId: event.leagueId })}
          />
        )}
        <MenuRow
          icon="pencil-outline"
          label="Correct a score"
          hint="A posted link keeps working"
          onPress={() => navigation.navigate('Scoring', { eventId: event.id, correct: 'true' })}
        />
        <MenuRow
          icon="table-arrow-down"
          label="Export scores"
          hint="A CSV file for a spreadsheet"
          disabled={download.isPending}
          onPress={() => attempt(() => download.mutateAsync(scores))}
        />
      </View>
    </Card>
  );
});

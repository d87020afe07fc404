import { useNavigation } from '@react-navigation/native';
import { formatSeason } from '@tallyho/rules/leagues';
import { formatLead } from '@tallyho/rules/standings';
import { countOf } from '@tallyho/rules/text';
import { colors, hues } from '../../theme.js';
import { AppText, Badge, Card, Icon, Row, Stack } from '../base/index.js';

export function LeagueCard({ league }) {
  const navigation = useNavigation();
  const { id, name, status, eventCount, lead } = league;
  const archived = status === 'archived';
  const events = eventCount === 0 ? 'No events yet' : countOf(eventCount, 'event');
  return (
    <Card onPress={() => navigation.navigate('League', { leagueId: id })}>
      <Row gap={12}>
        <Icon name="trophy" size={34} color={archived ? colors.inputBorder : hues.yellow} />
        <Stack fill gap={2}>
          {archived && <Badge text="Archived" tone="neutral" />}
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {events} · {lead && !archived ? formatLead(lead) : formatSeason(league)}
          </AppText>
        </Stack>
        <Icon name="chevron-right" color={colors.textSecondary} />
      </Row>
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { formatStart } from '@tallyho/rules/dates';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import { describeSize } from '../../utils/eventText.js';
import { AppText, Card, Icon, Row, Stack } from '../base/index.js';
import { EventStatusBadge } from './EventStatusBadge.js';

/** An item of `useEvents`, which opens its event. */
export const EventCard = memo(function EventCard({ event, withLeague = true }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Event', { eventId: event.id })} style={styles.card}>
      <Row>
        <Stack fill gap={2}>
          <Row wrap>
            <EventStatusBadge status={event.status} />
            {withLeague && Boolean(event.leagueName) && (
              <AppText variant="label" numberOfLines={1} style={styles.league}>
                {event.leagueName}
              </AppText>
            )}
          </Row>
          <AppText variant="heading">{event.title}</AppText>
          <AppText variant="caption">
            {formatStart(event)} · {event.venueName}
          </AppText>
          <AppText variant="caption">{describeSize(event)}</AppText>
        </Stack>
        <Icon name="chevron-right" color={colors.textSecondary} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  league: { flexShrink: 1 },
});

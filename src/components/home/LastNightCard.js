import { useNavigation } from '@react-navigation/native';
import { formatStart } from '@tallyho/rules/dates';
import { formatPoints } from '@tallyho/rules/points';
import { formatRank } from '@tallyho/rules/ranks';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRankings } from '../../hooks/useEvents.js';
import { TOUCH, colors, radii } from '../../theme.js';
import { AppText, Button, Card, Icon, Row, Stack, Tappable, TeamShield } from '../base/index.js';
import { RepeatEventModal } from '../events/RepeatEventModal.js';

// Shared places can put any number of teams on a podium.
const MOST_ROWS = 5;

function Podium({ eventId }) {
  const rows = useRankings(eventId).data?.items.filter(({ rank }) => rank <= 3);
  if (!rows) return null;
  return (
    <Stack gap={0}>
      {rows.slice(0, MOST_ROWS).map((row) => (
        <Row key={row.teamId} style={[styles.place, row.rank === 1 && styles.winner]}>
          <AppText variant="strong" center style={styles.rank}>
            {formatRank(row)}
          </AppText>
          <TeamShield name={row.name} colour={row.colour} />
          <AppText variant="strong" numberOfLines={1} style={styles.name}>
            {row.name}
          </AppText>
          <AppText variant="heading">{formatPoints(row.total)}</AppText>
        </Row>
      ))}
      {rows.length > MOST_ROWS && (
        <AppText variant="caption" center>
          and {rows.length - MOST_ROWS} more
        </AppText>
      )}
    </Stack>
  );
}

export function LastNightCard({ event }) {
  const { navigate } = useNavigation();
  const [repeating, setRepeating] = useState(false);
  const open = (screen) => navigate(screen, { eventId: event.id });
  return (
    <Card>
      <Tappable onPress={() => open('Event')}>
        <Row style={styles.heading}>
          <Stack fill gap={2}>
            <AppText variant="heading">{event.title}</AppText>
            <AppText variant="caption">
              {formatStart(event)} · {event.venueName}
            </AppText>
          </Stack>
          <Icon name="chevron-right" color={colors.textSecondary} />
        </Row>
      </Tappable>
      <Podium eventId={event.id} />
      <Row wrap>
        <Button fill variant="quiet" icon="share-variant" title="Share results" onPress={() => open('Share')} />
        <Button fill icon="calendar-refresh" title="Same again next week" onPress={() => setRepeating(true)} />
      </Row>
      {repeating && <RepeatEventModal event={event} onClose={() => setRepeating(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH },
  place: { paddingVertical: 4, paddingLeft: 4, paddingRight: 12, borderRadius: radii.control },
  winner: { backgroundColor: colors.accentTint },
  rank: { minWidth: 24 },
  name: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { roundToMark } from '@tallyho/rules/markingOrder';
import { countOf } from '@tallyho/rules/text';
import { useRankings } from '../../hooks/useEvents.js';
import { colors } from '../../theme.js';
import { AppText, Button, Icon, Row, Stack, Tappable } from '../base/index.js';
import { EventStatusBadge } from '../events/EventStatusBadge.js';
import { Banner } from './Banner.js';
import { NightButtons } from './NightButtons.js';

function Progress({ event }) {
  const rankings = useRankings(event.id).data?.items ?? [];
  const isMarking = event.status === 'live' && rankings.length > 0;
  const rounds = isMarking
    ? `round ${roundToMark(rankings) + 1} of ${event.roundCount}`
    : countOf(event.roundCount, 'round');
  return (
    <AppText variant="caption">
      {event.venueName} · {countOf(event.teamCount, 'team')} · {rounds}
    </AppText>
  );
}

/** A night of the user's own that is under way. */
export function LiveBanner({ event }) {
  const { navigate } = useNavigation();
  const open = (screen) => navigate(screen, { eventId: event.id });
  const actions = (
    <Stack>
      <NightButtons onOpen={open} />
      {event.status === 'scoringClosed' && (
        <Button variant="quiet" icon="flag-checkered" title="Finish the night" onPress={() => open('Event')} />
      )}
    </Stack>
  );
  return (
    <Banner actions={actions}>
      <Tappable onPress={() => open('Event')}>
        <Row>
          <Stack fill gap={2}>
            <EventStatusBadge status={event.status} />
            <AppText variant="title" numberOfLines={3}>
              {event.title}
            </AppText>
            <Progress event={event} />
          </Stack>
          <Icon name="chevron-right" color={colors.textSecondary} />
        </Row>
      </Tappable>
    </Banner>
  );
}

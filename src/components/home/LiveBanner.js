import { useNavigation } from '@react-navigation/native';
import { countOf } from '@tallyho/rules/text';
import { useRoundInPlay } from '../../hooks/useHome.js';
import { colors } from '../../theme.js';
import { AppText, Button, Icon, Row, Stack, Tappable } from '../base/index.js';
import { EventStatusBadge } from '../events/EventStatusBadge.js';
import { Banner } from './Banner.js';
import { NightButtons } from './NightButtons.js';

/** A night of the user's own that is under way. */
export function LiveBanner({ event }) {
  const { navigate } = useNavigation();
  const round = useRoundInPlay(event);
  const rounds = round ? `round ${round} of ${event.roundCount}` : countOf(event.roundCount, 'round');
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
            <AppText variant="caption">
              {event.venueName} · {countOf(event.teamCount, 'team')} · {rounds}
            </AppText>
          </Stack>
          <Icon name="chevron-right" color={colors.textSecondary} />
        </Row>
      </Tappable>
    </Banner>
  );
}

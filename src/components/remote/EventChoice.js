import { formatStart } from '@tallyho/rules/dates';
import { AppText, Card, IconDisc, Row, Stack } from '../base/index.js';
import { EventStatusBadge } from '../events/EventStatusBadge.js';

export function EventChoice({ event, ...card }) {
  return (
    <Card stripe={event.status === 'live'} {...card}>
      <Row>
        <Stack fill gap={2}>
          <EventStatusBadge status={event.status} />
          <AppText variant="heading">{event.title}</AppText>
          <AppText variant="caption">
            {formatStart(event)} · {event.venueName}
          </AppText>
        </Stack>
        <IconDisc name="television-play" />
      </Row>
    </Card>
  );
}

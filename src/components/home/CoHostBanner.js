import { useNavigation } from '@react-navigation/native';
import { formatStart } from '@tallyho/rules/dates';
import { useAcceptInvitation, useDeclineInvitation, useHoldsEventToken } from '../../hooks/useInvitations.js';
import { useAsk, useAttempt } from '../../hooks/useOverlays.js';
import { colors } from '../../theme.js';
import { AppText, Badge, Button, IconButton, Notice, Row, Stack } from '../base/index.js';
import { EventStatusBadge } from '../events/EventStatusBadge.js';
import { Banner } from './Banner.js';
import { NightButtons } from './NightButtons.js';

/** Someone else's night: an invitation to answer, and once it is accepted the way in. */
export function CoHostBanner({ invitation }) {
  const { id, eventId, event, accepted, organizerName, organizerEmail } = invitation;
  const { navigate } = useNavigation();
  const ask = useAsk();
  const attempt = useAttempt();
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();
  const hasToken = useHoldsEventToken(invitation);

  const join = () => attempt(() => accept.mutateAsync(invitation), `You are co-hosting ${event.title}`);

  const open = (screen) =>
    attempt(async () => {
      if (!hasToken) await accept.mutateAsync(invitation);
      navigate(screen, { eventId });
    });

  async function leave() {
    const agreed = await ask({
      title: accepted ? 'Stop co-hosting?' : 'Decline this invitation?',
      message: `To join ${event.title} after that, you would need a new invitation from ${organizerName}.`,
      confirm: accepted ? 'Stop co-hosting' : 'Decline',
      danger: true,
    });
    if (agreed) await attempt(() => decline.mutateAsync(invitation));
  }

  const answers = (
    <Row wrap gap={10}>
      <Button fill variant="quiet" title="Decline" busy={decline.isPending} onPress={leave} />
      <Button fill icon="check" title="Accept" busy={accept.isPending} onPress={join} />
    </Row>
  );
  const waysIn =
    event.status === 'draft' ? (
      <Notice tone="info" text="Scoring and the remote open once it is scheduled." />
    ) : (
      <NightButtons onOpen={open} disabled={accept.isPending} />
    );

  return (
    <Banner actions={accepted ? waysIn : answers}>
      <Row>
        <Stack fill gap={2}>
          <Row wrap gap={6}>
            <Badge text={accepted ? 'Co-host' : 'Invitation'} />
            {accepted && <EventStatusBadge status={event.status} />}
          </Row>
          <AppText variant="title" numberOfLines={3}>
            {event.title}
          </AppText>
          <AppText variant="caption">
            {formatStart(event)} · {event.venueName}
          </AppText>
          {!accepted && (
            <AppText variant="caption">{`${organizerName} (${organizerEmail}) asks you to co-host`}</AppText>
          )}
        </Stack>
        {accepted && Boolean(id) && (
          <IconButton
            icon="close"
            label={`Stop co-hosting ${event.title}`}
            color={colors.textSecondary}
            onPress={leave}
          />
        )}
      </Row>
    </Banner>
  );
}

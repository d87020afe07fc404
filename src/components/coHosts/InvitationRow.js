import { formatStart } from '@tallyho/rules/dates';
import { useRevokeInvitation } from '../../hooks/useInvitations.js';
import { useAsk, useAttempt } from '../../hooks/useOverlays.js';
import { colors } from '../../theme.js';
import { ActionRow, AppText, Badge, Divider, IconButton, Stack } from '../base/index.js';

/** One co-host as the organizer sees them. `withEvent` is for a list that spans events. */
export function InvitationRow({ invitation, withEvent }) {
  const { email, accepted, coHostName, event } = invitation;
  const ask = useAsk();
  const attempt = useAttempt();
  const revoke = useRevokeInvitation();

  async function confirmRevoke() {
    const agreed = await ask({
      title: 'Revoke this invitation?',
      message: accepted
        ? `${email} loses ${event.title} at once. Their marks stay, except any that their device has not sent yet.`
        : `${email} will no longer be able to join ${event.title}.`,
      danger: true,
      confirm: 'Revoke',
    });
    if (agreed) await attempt(() => revoke.mutateAsync(invitation), 'Invitation revoked');
  }

  const revokeButton = (
    <IconButton
      icon="account-remove-outline"
      color={colors.danger}
      label={`Revoke ${email}`}
      disabled={revoke.isPending}
      onPress={confirmRevoke}
    />
  );
  return (
    <Stack>
      <Divider />
      <ActionRow least={170} actions={revokeButton}>
        <Stack gap={2}>
          <Badge text={accepted ? 'Accepted' : 'Invited'} tone={accepted ? 'good' : 'warning'} />
          <AppText variant="strong">{coHostName ?? email}</AppText>
          {accepted && <AppText variant="caption">{email}</AppText>}
          {withEvent && <AppText variant="caption">{`${event.title} · ${formatStart(event)}`}</AppText>}
        </Stack>
      </ActionRow>
    </Stack>
  );
}

import { useNavigation } from '@react-navigation/native';
import { listOf } from '@tallyho/rules/text';
import { nextWeek } from '@tallyho/rules/wallClock';
import { useState } from 'react';
import { useCopyEvent } from '../../hooks/useEvents.js';
import { useEventInvitations, useInviteCoHost } from '../../hooks/useInvitations.js';
import { useToast } from '../../hooks/useOverlays.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { CheckField, FormModal, Notice } from '../base/index.js';
import { EventFields } from './EventFields.js';
import { checkValues, eventOf, valuesOf } from './eventForm.js';

/** Starts next week's draft from an event, or from an item of `useEvents`, and opens it. */
export function RepeatEventModal({ event, onClose }) {
  const navigation = useNavigation();
  const toast = useToast();
  const copyEvent = useCopyEvent(event.id);
  const inviteCoHost = useInviteCoHost();
  const emails = useEventInvitations(event.id).data?.items.map(({ email }) => email) ?? [];
  const [initial] = useState(() => ({
    ...valuesOf({ ...event, startsAt: nextWeek(event, Date.now()) }),
    invite: false,
  }));

  async function inviteAgain(eventId) {
    const results = await Promise.allSettled(emails.map((email) => inviteCoHost.mutateAsync({ eventId, email })));
    const missed = emails.filter((email, place) => results[place].reason);
    const failure = results.find((result) => result.reason)?.reason;
    if (failure) toast(`${listOf(missed)} could not be invited. ${failure.message}`, { tone: 'danger' });
    else toast(`Invited ${listOf(emails)}`);
  }

  async function save({ invite, ...values }, id) {
    await copyEvent.mutateAsync({ id, ...eventOf(values) });
    if (invite) await inviteAgain(id);
    onClose();
    navigation.push('Event', { eventId: id });
  }

  const form = useRecordForm({ initial, check: checkValues, save });
  return (
    <FormModal title="Same again next week" submitTitle="Create event" form={form} onClose={onClose}>
      <Notice tone="info" text="The rounds and teams come along, ready for new questions." />
      <EventFields form={form} />
      {emails.length > 0 && (
        <CheckField label="Invite the same co-hosts" hint={listOf(emails)} {...form.field('invite')} />
      )}
    </FormModal>
  );
}

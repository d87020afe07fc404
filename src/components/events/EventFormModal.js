import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCreateEvent, useUpdateEvent } from '../../hooks/useEvents.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useUser } from '../../hooks/useServices.js';
import { FormModal, TextField } from '../base/index.js';
import { EventFields } from './EventFields.js';
import { ScoringModeField } from './ScoringModeField.js';
import { blankEvent, checkValues, eventOf, valuesOf } from './eventForm.js';

/** Edits `event`. Without one it creates an event, starting from any `initial` fields, and opens it. */
export function EventFormModal({ event, initial, onClose }) {
  const navigation = useNavigation();
  const user = useUser();
  const createEvent = useCreateEvent();
  const updateEvent = useUpdateEvent(event?.id);
  const [start] = useState(() => valuesOf(event ?? { ...blankEvent(user), ...initial }));

  async function save(values, id) {
    await (event ? updateEvent.mutateAsync(eventOf(values)) : createEvent.mutateAsync({ id, ...eventOf(values) }));
    onClose();
    if (!event) navigation.navigate('Event', { eventId: id });
  }

  const form = useRecordForm({ initial: start, check: checkValues, save });
  const wentLive = Boolean(event?.lockedAt);

  function offerLeague(venue) {
    if (venue && !event && !form.values.leagueId) form.set('leagueId', venue.leagueId);
  }

  return (
    <FormModal
      title={event ? 'Edit event' : 'New event'}
      submitTitle={event ? 'Save' : 'Create event'}
      form={form}
      onClose={onClose}
    >
      <EventFields form={form} autoFocus={!event} onVenue={offerLeague} />
      <ScoringModeField
        label="Scoring mode"
        {...(wentLive && { hint: 'Fixed once any team has a mark' })}
        {...form.field('scoringMode')}
      />
      <TextField
        label="Points per question"
        inputMode="decimal"
        readOnly={wentLive}
        hint={wentLive ? 'Fixed since the event went live' : 'A round can have its own'}
        onSubmit={form.submit}
        {...form.field('defaultPoints')}
      />
    </FormModal>
  );
}

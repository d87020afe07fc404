import { useNavigation } from '@react-navigation/native';
import { questionIdsOf } from '@tallyho/rules/events';
import { countOf, listOf } from '@tallyho/rules/text';
import { findVenue } from '@tallyho/rules/venues';
import { nextEvening, nextWeek, wallClockOf } from '@tallyho/rules/wallClock';
import { useState } from 'react';
import { useCopyEvent, useVenues } from '../../hooks/useEvents.js';
import { useToast } from '../../hooks/useOverlays.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { CheckField, FormModal, Notice } from '../base/index.js';
import { EventFields } from './EventFields.js';
import { checkValues, eventOf, valuesOf } from './eventForm.js';

const startingValues = (event) => ({
  ...valuesOf({ ...event, venueName: '', leagueId: null, startsAt: nextEvening(event.timeZone, Date.now()) }),
  withRegulars: true,
});

/** Starts a draft with an event's questions at another venue, and opens it. */
export function ElsewhereModal({ event, onClose }) {
  const navigation = useNavigation();
  const toast = useToast();
  const copyEvent = useCopyEvent(event.id);
  const venues = useVenues().data?.items ?? [];
  const regularsOf = (venueName) => findVenue(venues, venueName)?.regulars ?? [];
  const [initial] = useState(() => startingValues(event));

  async function save({ withRegulars, ...values }, id) {
    const teams = withRegulars ? regularsOf(values.venueName) : [];
    const copy = await copyEvent.mutateAsync({ id, ...eventOf(values), teams, withQuestions: true });
    const lost = questionIdsOf(event).length - questionIdsOf(copy).length;
    if (lost > 0) toast(`Left out ${countOf(lost, 'question')} no longer in your bank`);
    onClose();
    navigation.push('Event', { eventId: id });
  }

  const form = useRecordForm({ initial, check: checkValues, save });
  const regulars = regularsOf(form.values.venueName);

  function takeUsualNight(venue) {
    form.set('leagueId', venue?.leagueId ?? null);
    if (!venue) return;
    const night = wallClockOf({ ...venue, startsAt: nextWeek(venue, Date.now()) });
    Object.entries({ ...night, timeZone: venue.timeZone }).forEach(([name, value]) => form.set(name, value));
  }

  return (
    <FormModal title="Run this quiz elsewhere" submitTitle="Create event" form={form} onClose={onClose}>
      <Notice tone="info" text="The same rounds and questions, for another venue's league and regulars." />
      <EventFields form={form} exceptVenue={event.venueName} onVenue={takeUsualNight} />
      {regulars.length > 0 && (
        <CheckField
          label={`Register its ${countOf(regulars.length, 'regular')}`}
          hint={listOf(regulars.map((team) => team.name))}
          {...form.field('withRegulars')}
        />
      )}
    </FormModal>
  );
}

import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useUser } from '../../hooks/useServices.js';
import { AppText, Field, FormModal } from '../base/index.js';
import { EventFields } from '../events/EventFields.js';
import { blankEvent, checkValues, eventOf, valuesOf } from '../events/eventForm.js';

export function ImportEventModal({ fileName, rounds, onSave, onClose }) {
  const user = useUser();
  const title = fileName.replace(/\.\w+$/, '').replace(/[_-]+/g, ' ');
  const [initial] = useState(() => valuesOf({ ...blankEvent(user), title }));
  const form = useRecordForm({ initial, check: checkValues, save: (values) => onSave(eventOf(values)) });
  return (
    <FormModal title="Import as an event" submitTitle="Import" form={form} onClose={onClose}>
      <EventFields form={form} autoFocus={!title} />
      <Field label={countOf(rounds.length, 'round')}>
        <AppText>{rounds.map((round) => `${round.title} (${round.questionCount})`).join(' · ')}</AppText>
      </Field>
    </FormModal>
  );
}

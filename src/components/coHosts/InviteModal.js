import { emailProblems } from '@tallyho/rules/accounts';
import { formatStart } from '@tallyho/rules/dates';
import { useInviteCoHost } from '../../hooks/useInvitations.js';
import { useToast } from '../../hooks/useOverlays.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { EmailField } from '../account/EmailField.js';
import { FormModal, SelectField } from '../base/index.js';

const asOption = (event) => ({
  value: event.id,
  label: event.title,
  hint: `${formatStart(event)} · ${event.venueName}`,
});

/** Invites to the event `eventId`, or to another that the organizer picks from `events`. */
export function InviteModal({ eventId, events, onClose }) {
  const toast = useToast();
  const invite = useInviteCoHost();
  const form = useRecordForm({
    initial: { eventId, email: '' },
    check: emailProblems,
    async save(values) {
      const { email, accepted } = await invite.mutateAsync(values);
      onClose();
      toast(accepted ? `${email} is already a co-host` : `${email} is invited`);
    },
  });
  const options = events?.map(asOption);
  const chosen = options?.find(({ value }) => value === form.values.eventId);

  return (
    <FormModal title="Invite a co-host" submitTitle="Send invitation" form={form} onClose={onClose}>
      {options && <SelectField label="Event" hint={chosen?.hint} options={options} {...form.field('eventId')} />}
      <EmailField
        label="Co-host's e-mail"
        hint="They can score this night and drive its remote, so they see its questions and answers. Nothing else of yours opens to them."
        autoComplete="off"
        autoFocus
        onSubmit={form.submit}
        {...form.field('email')}
      />
    </FormModal>
  );
}

import { profileProblems } from '@tallyho/rules/accounts';
import { formatPoints, parsePoints } from '@tallyho/rules/points';
import { useUpdateProfile } from '../../hooks/useAccount.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { FormModal, TextField } from '../base/index.js';
import { ScoringModeField } from '../events/ScoringModeField.js';

const asDefaults = (values) => ({ ...values, defaultPoints: parsePoints(values.defaultPoints) });

export function DefaultsModal({ user, onClose }) {
  const updateProfile = useUpdateProfile();
  const form = useRecordForm({
    initial: { defaultScoringMode: user.defaultScoringMode, defaultPoints: formatPoints(user.defaultPoints) },
    check: (values) => profileProblems(asDefaults(values)),
    save: (values) => updateProfile.mutateAsync(asDefaults(values)).then(onClose),
  });
  return (
    <FormModal title="Defaults for new events" form={form} onClose={onClose}>
      <ScoringModeField label="Default scoring mode" {...form.field('defaultScoringMode')} />
      <TextField
        label="Default points per question"
        hint="Whole or half points"
        inputMode="decimal"
        selectTextOnFocus
        onSubmit={form.submit}
        {...form.field('defaultPoints')}
      />
    </FormModal>
  );
}

import { profileProblems } from '@tallyho/rules/accounts';
import { SCORING_MODE_LABELS } from '@tallyho/rules/events';
import { formatPoints, parsePoints } from '@tallyho/rules/points';
import { useUpdateProfile } from '../../hooks/useAccount.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { ChoiceField, FormModal, TextField } from '../base/index.js';

const MODES = Object.entries(SCORING_MODE_LABELS).map(([value, label]) => ({ value, label }));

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
      <ChoiceField
        label="Default scoring mode"
        hint="With Checkbox you tick right answers. With Manual you type the points."
        options={MODES}
        {...form.field('defaultScoringMode')}
      />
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

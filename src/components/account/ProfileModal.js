import { profileProblems } from '@tallyho/rules/accounts';
import { useUpdateProfile } from '../../hooks/useAccount.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { FormModal, TextField } from '../base/index.js';

export function ProfileModal({ user, onClose }) {
  const updateProfile = useUpdateProfile();
  const form = useRecordForm({
    initial: { displayName: user.displayName },
    check: profileProblems,
    save: (profile) => updateProfile.mutateAsync(profile).then(onClose),
  });
  return (
    <FormModal title="Edit profile" form={form} onClose={onClose}>
      <TextField
        label="Your name"
        hint="The people that you host with see it, on invitations and beside your marks."
        autoComplete="name"
        autoFocus
        onSubmit={form.submit}
        {...form.field('displayName')}
      />
    </FormModal>
  );
}

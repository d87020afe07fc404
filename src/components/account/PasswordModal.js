import { PASSWORD_LENGTH, newPasswordProblems } from '@tallyho/rules/accounts';
import { useSetPassword } from '../../hooks/useAccount.js';
import { useToast } from '../../hooks/useOverlays.js';
import { useProofForm } from '../../hooks/useProofForm.js';
import { Divider, FormModal } from '../base/index.js';
import { PasswordField } from './PasswordField.js';
import { ProofFields } from './ProofFields.js';

export function PasswordModal({ user, onClose }) {
  const toast = useToast();
  const setPassword = useSetPassword();
  const form = useProofForm(user, {
    initial: { newPassword: '' },
    check: newPasswordProblems,
    async save(proof, { newPassword }) {
      await setPassword.mutateAsync({ ...proof, newPassword });
      onClose();
      toast('Password saved');
    },
  });
  return (
    <FormModal title={user.hasPassword ? 'Change password' : 'Set a password'} form={form} onClose={onClose}>
      <PasswordField
        isNew
        autoFocus
        label="New password"
        hint={`At least ${PASSWORD_LENGTH.min} characters. Saving it signs you out on your other devices.`}
        {...form.field('newPassword')}
      />
      <Divider />
      <ProofFields user={user} form={form} />
    </FormModal>
  );
}

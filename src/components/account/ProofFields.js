import { useSendConfirmationCode } from '../../hooks/useAccount.js';
import { Button, Notice, Stack } from '../base/index.js';
import { CodeField, codeSentMessage } from './CodeField.js';
import { PasswordField } from './PasswordField.js';

/** The part of a `useProofForm` in which the user shows that the account is theirs. */
export function ProofFields({ user, form }) {
  const sendCode = useSendConfirmationCode();

  function askForCode() {
    form.set('byPassword', false);
    sendCode.mutate();
  }

  if (form.values.byPassword) {
    return (
      <Stack gap={4}>
        <PasswordField label="Current password" onSubmit={form.submit} {...form.field('password')} />
        <Button variant="link" title="E-mail me a code instead" onPress={askForCode} />
      </Stack>
    );
  }
  return (
    <Stack>
      <Button
        variant="quiet"
        icon="email-outline"
        title={sendCode.isSuccess ? 'Send a new code' : 'E-mail me a code'}
        busy={sendCode.isPending}
        onPress={askForCode}
      />
      <Notice text={sendCode.error?.message} />
      <Notice tone="good" text={sendCode.isSuccess && codeSentMessage(user.email)} />
      <CodeField hint="The code shows that this is really you." onSubmit={form.submit} {...form.field('code')} />
      {user.hasPassword && (
        <Button variant="link" title="Use my password instead" onPress={() => form.set('byPassword', true)} />
      )}
    </Stack>
  );
}

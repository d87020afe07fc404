import { emailProblems, proofProblems } from '@tallyho/rules/accounts';
import { emailKey } from '@tallyho/rules/text';
import { useState } from 'react';
import { useSendSignInCode, useSignIn } from '../../hooks/useAccount.js';
import { useAttempt } from '../../hooks/useOverlays.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { Button, Notice, Stack } from '../base/index.js';
import { CodeField, codeSentMessage } from './CodeField.js';
import { EmailField } from './EmailField.js';
import { PasswordField } from './PasswordField.js';

/** One way of signing in. The address is told to `onEmail` as it is typed, so that the other way can start from it. */
export function SignInForm({ byPassword, email, onEmail }) {
  const attempt = useAttempt();
  const signIn = useSignIn();
  const sendCode = useSendSignInCode();
  const [hasCode, setHasCode] = useState(false);
  const needsCode = !byPassword && !hasCode;

  const form = useRecordForm({
    initial: { email, [byPassword ? 'password' : 'code']: '' },
    check: (values) => ({ ...emailProblems(values), ...(!needsCode && proofProblems(values)) }),
    save: (values) =>
      needsCode ? sendCode.mutateAsync(values.email).then(() => setHasCode(true)) : signIn.mutateAsync(values),
  });

  function changeEmail(typed) {
    form.set('email', typed);
    onEmail(typed);
  }

  const sendAgain = () => attempt(() => sendCode.mutateAsync(email), 'A new code is on its way');

  return (
    <>
      <EmailField
        label="E-mail"
        hint={needsCode && 'New here? Your first code creates your account.'}
        autoComplete={byPassword ? 'username' : 'email'}
        onSubmit={form.submit}
        {...form.field('email')}
        onChange={changeEmail}
      />
      {byPassword && (
        <PasswordField
          label="Password"
          hint="Forgotten it, or never set one? Use an e-mailed code."
          onSubmit={form.submit}
          {...form.field('password')}
        />
      )}
      {hasCode && (
        <CodeField
          autoFocus
          hint={sendCode.isSuccess && codeSentMessage(emailKey(sendCode.variables))}
          onSubmit={form.submit}
          {...form.field('code')}
        />
      )}
      <Notice text={form.error} />
      <Stack gap={4}>
        <Button
          variant="accent"
          title={needsCode ? 'Get a code' : 'Sign in'}
          busy={form.saving}
          onPress={form.submit}
        />
        {needsCode && <Button variant="link" title="I already have a code" onPress={() => setHasCode(true)} />}
        {hasCode && <Button variant="link" title="Send a new code" busy={sendCode.isPending} onPress={sendAgain} />}
      </Stack>
    </>
  );
}

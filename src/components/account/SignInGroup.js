import { useState } from 'react';
import { useSignOut, useSignOutEverywhere } from '../../hooks/useAccount.js';
import { useAsk, useAttempt } from '../../hooks/useOverlays.js';
import { MenuRow } from '../base/index.js';
import { PasswordModal } from './PasswordModal.js';
import { SettingsGroup } from './SettingsGroup.js';

const UNSENT = 'Any marks that are not sent yet wait for your next sign-in.';
const HERE = {
  icon: 'logout',
  title: 'Sign out?',
  message: `Your events and teams leave this device. ${UNSENT}`,
  confirm: 'Sign out',
};
const EVERYWHERE = {
  icon: 'devices',
  title: 'Sign out everywhere?',
  message: `Every device is signed out, this one too. ${UNSENT}`,
  confirm: 'Sign out everywhere',
  danger: true,
};
const ANYWAY = {
  icon: 'cloud-off-outline',
  message: 'You can still sign out of this device, but not sign in again or score until the server answers.',
  confirm: 'Sign out anyway',
  cancel: 'Stay signed in',
  danger: true,
};

export function SignInGroup({ user }) {
  const ask = useAsk();
  const attempt = useAttempt();
  const signOut = useSignOut();
  const signOutEverywhere = useSignOutEverywhere();
  const [settingPassword, setSettingPassword] = useState(false);

  async function leaveHere() {
    if (!(await ask(HERE))) return;
    try {
      await signOut.mutateAsync();
    } catch (error) {
      const wasOutAlready = error.status === 401;
      if (wasOutAlready || (await ask({ ...ANYWAY, title: error.message }))) signOut.mutate({ deviceOnly: true });
    }
  }

  const leaveEverywhere = async () => (await ask(EVERYWHERE)) && attempt(signOutEverywhere.mutateAsync);

  return (
    <>
      <SettingsGroup title="Signing in">
        <MenuRow
          icon="key-outline"
          label={user.hasPassword ? 'Change password' : 'Set a password'}
          hint={user.hasPassword ? 'E-mailed codes work too' : 'Sign in without waiting for a code'}
          onPress={() => setSettingPassword(true)}
        />
        <MenuRow
          icon="logout"
          label="Sign out"
          hint="On this device"
          disabled={signOut.isPending}
          onPress={leaveHere}
        />
        <MenuRow
          icon="devices"
          label="Sign out everywhere"
          hint="For a lost phone or a borrowed laptop"
          disabled={signOutEverywhere.isPending}
          onPress={leaveEverywhere}
        />
      </SettingsGroup>
      {settingPassword && <PasswordModal user={user} onClose={() => setSettingPassword(false)} />}
    </>
  );
}

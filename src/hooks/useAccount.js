import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { accountService } from '../services/accountService.js';
import { forgetSavedFiles } from '../services/device/files.js';
import { useService, useServices, useUser } from './useServices.js';

/** A mutation for `call(account, input, services)` that leaves nothing on show to refresh. */
function useAccountAction(call) {
  const services = useServices();
  const account = useService(accountService);
  return useMutation({ mutationFn: (input) => call(account, input, services), meta: { refresh: false }, gcTime: 0 });
}

export const useSendSignInCode = () => useAccountAction((account, email) => account.sendSignInCode(email));

export const useSignIn = () =>
  useAccountAction((account, credentials, { session }) => account.signIn(credentials).then(session.start));

/** With `{deviceOnly: true}` it forgets the token without telling the server. */
export const useSignOut = () =>
  useAccountAction(async (account, { deviceOnly } = {}, { session }) => {
    if (!deviceOnly) await account.signOut();
    await session.end();
  });

export const useSignOutEverywhere = () =>
  useAccountAction(async (account, input, { session }) => {
    await account.signOutEverywhere();
    await session.end();
  });

/** For the Sign-in screen: however the last sign-in ended, the files that it downloaded leave the phone. */
export function useForgetSavedFiles() {
  useEffect(() => {
    forgetSavedFiles();
  }, []);
}

/** The signed-in user, brought up to date with any change made on another device. */
export function useFreshUser() {
  const { session } = useServices();
  const { get } = useService(accountService);
  async function refresh() {
    await session.setUser(await get());
    return null;
  }
  useQuery({ queryKey: ['account'], queryFn: refresh });
  return useUser();
}

export const useUpdateProfile = () =>
  useAccountAction((account, changes, { session }) => account.update(changes).then(session.setUser));

export const useSendConfirmationCode = () => useAccountAction((account) => account.sendConfirmationCode());

export const useSetPassword = () =>
  useAccountAction((account, change, { session }) =>
    session.renew(() => account.setPassword(change).then(({ token, ...user }) => ({ token, user }))),
  );

export const useHoldings = () =>
  useQuery({ queryKey: ['account', 'holdings'], queryFn: useService(accountService).holdings });

export const useDeleteAccount = () =>
  useAccountAction(async (account, proof, { session, nights }) => {
    const { user } = session.store.getState();
    await account.remove(proof);
    await session.end();
    await nights.forgetAccount(user.id);
  });

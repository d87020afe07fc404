import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { createSession } from '../session.js';
import { tokenStorage } from './tokenStorage.js';

jest.mock('expo-secure-store');
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('a phone keeps its tokens in the keychain, and signing out removes them', async () => {
  const session = createSession({ storage: AsyncStorage, tokenStorage });
  await session.start({ token: 'secret-1', user: { id: 'user' } });
  await session.setEventToken('event-1', 'secret-2');

  expect(SecureStore.setItemAsync.mock.calls).toEqual([
    ['tallyho.token', 'secret-1'],
    ['tallyho.token.event-1', 'secret-2'],
  ]);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('secret');

  await session.end();
  expect(SecureStore.deleteItemAsync.mock.calls).toEqual([['tallyho.token'], ['tallyho.token.event-1']]);
});

test('a token that cannot be read back counts as signed out', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));
  const session = createSession({ storage: AsyncStorage, tokenStorage, newId: () => 'device' });
  await session.restore();
  expect(session.store.getState()).toMatchObject({ restored: true, user: null });
});

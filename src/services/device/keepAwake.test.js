import { waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from './keepAwake.js';

jest.mock('expo-keep-awake');

test('a screen that is left before its lock is granted still gives the lock back', async () => {
  let grant;
  activateKeepAwakeAsync.mockReturnValue(new Promise((resolve) => (grant = resolve)));

  keepAwake('remote')();
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('remote');
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  grant();
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith('remote'));
});

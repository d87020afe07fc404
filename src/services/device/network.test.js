import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { onNetworkChange } from './network.js';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));

test('NetInfo never probes an address of its own', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('a change of network and waking up are both reported, until told to stop', () => {
  const [listener, stopNetInfo, remove] = [jest.fn(), jest.fn(), jest.fn()];
  NetInfo.addEventListener.mockReturnValue(stopNetInfo);
  const appStates = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const stop = onNetworkChange(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true });
  ['background', 'active'].forEach(appStates.mock.lastCall[1]);
  expect(listener).toHaveBeenCalledTimes(2);

  stop();
  expect(stopNetInfo).toHaveBeenCalled();
  expect(remove).toHaveBeenCalled();
});

import NetInfo from '@react-native-community/netinfo';
import { QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createQueryClient } from '../../hooks/queryClient.js';
import { refetchOnReturn } from './refetching.js';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));
jest.useFakeTimers();

test('a query is fetched again after the app has slept or the network was gone, but not after a system dialog', async () => {
  const queryFn = jest.fn(async () => []);
  const client = createQueryClient();
  client.mount();
  refetchOnReturn();
  new QueryObserver(client, { queryKey: ['teams'], queryFn }).subscribe(() => {});

  async function fetchesAfter(source, ...events) {
    events.forEach(source.addEventListener.mock.lastCall.at(-1));
    await jest.advanceTimersByTimeAsync(1);
    return queryFn.mock.calls.length;
  }

  expect(await fetchesAfter(AppState, 'active')).toBe(1);
  expect(await fetchesAfter(AppState, 'inactive', 'active')).toBe(1);
  expect(await fetchesAfter(AppState, 'background', 'active')).toBe(2);
  expect(await fetchesAfter(NetInfo, { isConnected: false }, { isConnected: true })).toBe(3);
});

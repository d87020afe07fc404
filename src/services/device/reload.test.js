import { reloadAppAsync } from 'expo';
import { reloadApp } from './reload.js';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

test('a phone has no page to reload, and restarts its script', () => {
  reloadApp();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

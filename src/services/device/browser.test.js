import { openBrowserAsync } from 'expo-web-browser';
import { openPage } from './browser.js';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('a phone opens a public page without leaving the app', async () => {
  await openPage('https://quiz.example.org/r/abc');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://quiz.example.org/r/abc');
});

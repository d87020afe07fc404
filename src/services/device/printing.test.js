import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printHtml, printableAsset, printableUri } from './printing.js';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { type: uri.endsWith('.ttf') ? 'font/ttf' : 'image/webp', base64: async () => 'QUJD' };
  },
}));

const HTML = '<html><head></head><body>Round 1</body></html>';
const A4 = { width: 595, height: 842 };

test('the margins are given once: to iOS as an option, and to Android in CSS', async () => {
  await printHtml(HTML, A4);
  const [{ html, width, height, margins }] = printAsync.mock.lastCall;
  expect({ width, height }).toEqual(A4);
  expect(html).toContain('Round 1');
  expect(margins?.left).toBe(Platform.OS === 'ios' ? 36 : undefined);
  expect(html.includes('margin: 36pt')).toBe(Platform.OS === 'android');
});

test('a failure is reported, but closing the dialog is no failure', async () => {
  printAsync.mockRejectedValueOnce(new Error('No printer'));
  await expect(printHtml(HTML, A4)).rejects.toThrow('No printer');

  if (Platform.OS === 'ios') printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printHtml(HTML, A4)).resolves.toBeUndefined();
});

test('fonts and pictures travel inside the page', async () => {
  expect(await printableAsset(1)).toBe('data:font/ttf;base64,QUJD');
  expect(await printableUri('file:///documents/pictures/a.webp')).toBe('data:image/webp;base64,QUJD');
});

import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { forgetSavedFiles, safeFileName, saveFile } from './files.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Paths: { cache: 'cache' }, Directory: jest.fn(), File: jest.fn() }));

const folder = { create: jest.fn(), delete: jest.fn() };
Directory.mockReturnValue(folder);

test('a phone writes a download over any earlier one, and offers it in the share sheet', async () => {
  const file = { uri: 'file:///cache/Winter-League.csv', create: jest.fn(), write: jest.fn() };
  File.mockReturnValue(file);
  await saveFile(Uint8Array.of(1, 2).buffer, { name: 'Winter League.csv', mimeType: 'text/csv' });

  expect(File).toHaveBeenCalledWith(folder, 'Winter-League.csv');
  expect(file.create).toHaveBeenCalledWith({ overwrite: true });
  expect(file.write).toHaveBeenCalledWith(Uint8Array.of(1, 2), {});
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'text/csv' });
});

test('forgetting removes the folder of saved files, and minds nothing if it is gone', () => {
  folder.delete.mockImplementation(() => {
    throw new Error('No such folder');
  });
  forgetSavedFiles();
  expect(Directory).toHaveBeenLastCalledWith('cache', 'shared');
  expect(folder.delete).toHaveBeenCalled();
});

test.each([
  ['../../<script>.csv', 'script.csv'],
  ['"; DROP =1+1 100%.jpg', 'DROP-1-1-100.jpg'],
  ['Kviz u Đakovu v1.2.csv', 'Kviz-u-Đakovu-v1-2.csv'],
  ['🍺.jpg', 'tallyho.jpg'],
  [`${'𠮷'.repeat(100)}.csv`, `${'𠮷'.repeat(50)}.csv`],
])('the file name %s is made safe', (name, safe) => expect(safeFileName(name)).toBe(safe));

import { getDocumentAsync } from 'expo-document-picker';
import { pickQuestionFile } from './questionFile.js';

jest.mock('expo-document-picker');

test('a file of any type is copied to where the app can read it', async () => {
  const file = { uri: 'file:///cache/1.csv', name: 'Round one.csv', size: 120 };
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...file, mimeType: 'text/comma-separated-values' }],
  });
  expect(await pickQuestionFile()).toEqual(file);
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*', copyToCacheDirectory: true }));
});

test('backing out of the picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickQuestionFile()).toBeNull();
});

import { File } from 'expo-file-system';
import { formDataOf } from './uploads.js';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));

test("a phone sends the file itself, since Expo's fetch takes no bare address", async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();
  await formDataOf('file:///cache/a.jpeg', { name: 'picture.jpeg', type: 'image/jpeg' });
  expect(File.mock.calls).toEqual([['file:///cache/a.jpeg']]);
  expect(append.mock.calls).toEqual([['file', expect.any(File), 'picture.jpeg']]);
});

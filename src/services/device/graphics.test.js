import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { captureGraphic, graphicAsFormData, shareGraphic } from './graphics.js';
import { formDataOf } from './uploads.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({ Paths: { cache: 'file:///cache' }, Directory: jest.fn(), File: jest.fn() }));
jest.mock('./uploads.js');

const write = jest.fn();
Directory.mockImplementation((...parts) => ({ uri: parts.join('/'), create() {} }));
File.mockImplementation((folder, name) => ({ uri: `${folder.uri}/${name}`, create() {}, write }));
const GRAPHIC = { uri: 'data:image/jpeg;base64,/9j/', name: 'Thursday Quiz.jpg' };

test('a graphic comes out at its size in pixels, whatever the density of the screen', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await captureGraphic('view', { width: 1080, height: 1920 });
  const size = Platform.select({ ios: { width: 360, height: 640 }, android: { width: 1080, height: 1920 } });
  expect(captureRef).toHaveBeenCalledWith('view', expect.objectContaining(size));
});

test('the share sheet and the upload each get a real JPEG file', async () => {
  await shareGraphic(GRAPHIC, 'Alpha won');
  expect(write).toHaveBeenLastCalledWith('/9j/', { encoding: 'base64' });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/Thursday-Quiz.jpg', {
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
  });

  await graphicAsFormData(GRAPHIC);
  expect(formDataOf).toHaveBeenCalledWith(
    'file:///cache/shared/upload.jpg',
    expect.objectContaining({ type: 'image/jpeg' }),
  );
});

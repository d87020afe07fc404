import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { choosePhoto } from './photos.js';

jest.mock('expo-image-picker');

function offerPhoto(asset) {
  const image = { saveAsync: jest.fn(async () => ({ uri: 'file:///cache/small' })), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate = jest.fn(() => context);
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///photo', ...asset }] });
  return { context, image };
}

test("a camera's photo is shrunk by its longer side to a JPEG, and its memory is freed", async () => {
  const { context, image } = offerPhoto({ width: 3024, height: 4032, mimeType: 'image/heic' });
  expect(await choosePhoto()).toEqual({ uri: 'file:///cache/small', name: 'picture.jpeg', type: 'image/jpeg' });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///photo');
  expect(context.resize).toHaveBeenCalledWith({ height: 1920 });
  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

test('a small logo keeps its size and its clear background', async () => {
  const { context, image } = offerPhoto({ width: 300, height: 200, mimeType: 'image/png' });
  await choosePhoto();
  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
});

test('a photo that is too large or cannot be read is refused with its cause', async () => {
  offerPhoto({ width: 12_000, height: 9000 });
  await expect(choosePhoto()).rejects.toThrow('at most 50 megapixels');
  offerPhoto({ width: 0, height: 0 }).context.renderAsync.mockRejectedValue(new Error('Decoding failed'));
  await expect(choosePhoto()).rejects.toThrow('not a picture');
});

test('closing the picker gives nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await choosePhoto()).toBeNull();
});

import { IMAGE_SIDE, pixelsProblem } from '@tallyho/rules/images';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

export const askForPhotos = async () => (await requestMediaLibraryPermissionsAsync()).granted;

export const openPhotoSettings = () => Linking.openSettings();

function refuseUnreadable() {
  throw new Error('That file is not a picture that can be read. Try a JPEG or a PNG.');
}

async function shrink({ uri, width, height, mimeType }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > IMAGE_SIDE)
    context.resize(width > height ? { width: IMAGE_SIDE } : { height: IMAGE_SIDE });
  const image = await context.renderAsync().finally(() => context.release());
  // As a JPEG, a logo's clear background would turn black.
  const format = /png|gif|webp|svg/.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: 0.85 }).finally(() => image.release());
  return { uri: saved.uri, name: `picture.${format}`, type: `image/${format}` };
}

/** Lets the user choose a photo. Gives `{uri, name, type}` of a copy that fits a slide, or null if they chose none. */
export async function choosePhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] }).catch(refuseUnreadable);
  if (canceled) return null;
  const problem = pixelsProblem(assets[0]);
  if (problem) throw new Error(problem);
  return shrink(assets[0]).catch(refuseUnreadable);
}

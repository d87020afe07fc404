import { MINUTE } from '@tallyho/rules/time';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const MAX_STEM_LENGTH = 50;

/** A name made from users' text, cut down to the letters and digits that every file system takes. */
export function safeFileName(name) {
  const dot = name.lastIndexOf('.');
  const words = name.slice(0, dot).match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['tallyho'];
  return [...words.join('-')].slice(0, MAX_STEM_LENGTH).join('') + name.slice(dot);
}

export function downloadInBrowser(blob, name) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** Gives the file's URI. The file stays, since another app may read it after the share sheet has closed. */
export function writeOnPhone(content, name, options = {}) {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, safeFileName(name));
  file.create({ overwrite: true });
  file.write(content, options);
  return file.uri;
}

/** For signing out: the next person to hold the phone must find no export on it. */
export function forgetSavedFiles() {
  if (Platform.OS === 'web') return;
  try {
    sharedFolder().delete();
  } catch {
    // Nothing was saved, or the system has cleared its cache already.
  }
}

/** A browser downloads the file. A phone offers it in the share sheet, which can also save it. */
export async function saveFile(bytes, { name, mimeType }) {
  if (Platform.OS === 'web') return downloadInBrowser(new Blob([bytes], { type: mimeType }), name);
  await shareAsync(writeOnPhone(new Uint8Array(bytes), name), { mimeType });
}

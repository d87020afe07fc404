import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** A multipart body with the file at `uri` as its `file`. Expo's fetch takes blobs, and no `{uri, name}` parts. */
export async function formDataOf(uri, { name, type }) {
  const file = Platform.OS === 'web' ? new Blob([await (await fetch(uri)).blob()], { type }) : new File(uri);
  const formData = new FormData();
  formData.append('file', file, name);
  return formData;
}

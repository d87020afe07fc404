import { getDocumentAsync } from 'expo-document-picker';

/** `{uri, name, size}`, or null if the user backs out. Phones label CSV files in many ways, so any file is offered. */
export async function pickQuestionFile() {
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, base64: false });
  if (canceled) return null;
  const [{ uri, name, size }] = assets;
  return { uri, name, size };
}

import { Asset } from 'expo-asset';
import { Camera, CameraView } from 'expo-camera';
import { Linking, Platform } from 'react-native';

/** Left to itself, the decoder that browsers use is fetched from a public CDN. */
async function serveOwnDecoder() {
  // Inside this branch, so that phone builds leave the decoder out.
  if (Platform.OS === 'web') {
    const { prepareZXingModule } = await import('barcode-detector');
    const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
    prepareZXingModule({ overrides: { locateFile: () => uri } });
  }
}

/** Null in browsers, where a page cannot open its own settings. */
export const openCameraSettings = Platform.OS === 'web' ? null : () => Linking.openSettings();

/** Asks for the camera and readies it for QR codes. Gives `granted`, `denied` or `missing`. */
export async function openScanner() {
  if (Platform.OS === 'web' && !(await CameraView.isAvailableAsync())) return 'missing';
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  await serveOwnDecoder();
  return 'granted';
}

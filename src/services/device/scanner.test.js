import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { openCameraSettings, openScanner } from './scanner.js';

// Asking whether there is a camera works only in browsers, so the mock leaves it out.
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() }, CameraView: {} }));

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('a phone asks for the camera alone, and an answer of %s is "%s"', async (granted, outcome) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await openScanner()).toBe(outcome);
});

test("after a denial, a phone can open the app's settings", () => {
  openCameraSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

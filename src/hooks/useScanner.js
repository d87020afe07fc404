import { useState } from 'react';
import { openCameraSettings, openScanner } from '../services/device/scanner.js';

/** `camera` is `closed` until `open()` asks for it, then `opening`, and `granted`, `denied` or `missing`. */
export function useScanner() {
  const [camera, setCamera] = useState('closed');
  const fail = () => setCamera('missing');

  function open() {
    setCamera('opening');
    openScanner().then(setCamera, fail);
  }

  return { camera, open, fail, openSettings: openCameraSettings };
}

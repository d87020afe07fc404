import { codeInLink } from '@tallyho/rules/pairing';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScanner } from '../../hooks/useScanner.js';
import { colors, radii } from '../../theme.js';
import { Button, Notice } from '../base/index.js';

const QR_ONLY = { barcodeTypes: ['qr'] };

function Viewfinder({ onCode, onFail }) {
  // The camera reports a code again and again for as long as it is in view.
  const lastSeen = useRef(null);
  const [isForeign, setIsForeign] = useState(false);

  function onScanned({ data }) {
    if (data === lastSeen.current) return;
    lastSeen.current = data;
    const code = codeInLink(data);
    setIsForeign(!code);
    if (code) onCode(code);
  }

  return (
    <>
      <View role="img" aria-label="Camera, looking for the QR code" style={styles.frame}>
        <CameraView
          style={styles.camera}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={onScanned}
          onMountError={onFail}
          facing="back"
        />
        <View style={styles.sight} />
      </View>
      <Notice tone="warning" text={isForeign && 'That QR code is not from a Tallyho display'} />
    </>
  );
}

/** Asks for the camera only when the host chooses to scan. */
export function Scanner({ onCode }) {
  const { camera, open, fail, openSettings } = useScanner();
  if (camera === 'granted') return <Viewfinder onCode={onCode} onFail={fail} />;
  if (camera === 'missing')
    return <Notice tone="info" icon="camera-off" text="No camera is available here. Type the code instead." />;
  return (
    <>
      <Button
        variant={camera === 'denied' ? 'quiet' : 'accent'}
        icon="qrcode-scan"
        title="Scan its QR code"
        busy={camera === 'opening'}
        onPress={open}
      />
      <Notice
        tone="warning"
        icon="camera-off"
        text={camera === 'denied' && 'Tallyho is not allowed to use the camera. Type the code instead.'}
      >
        {openSettings && <Button variant="link" title="Open settings" onPress={openSettings} />}
      </Notice>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 240,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.black,
  },
  camera: { position: 'absolute', inset: 0 },
  sight: { width: 180, height: 180, borderRadius: radii.card, borderWidth: 3, borderColor: colors.accent },
});

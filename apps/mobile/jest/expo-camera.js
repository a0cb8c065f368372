import { useEffect } from 'react';
import { askingSystem } from './app-state';

/** The text of the QR code that is held up to the camera. */
export const inView = { code: undefined };

const granted = async () => ({ granted: true });

export const Camera = { getCameraPermissionsAsync: granted, requestCameraPermissionsAsync: askingSystem(granted) };

export function CameraView({ onBarcodeScanned }) {
  useEffect(() => {
    // A real camera reports a code on every frame that shows it.
    for (let frame = 0; inView.code && frame < 3; frame++) onBarcodeScanned({ type: 'qr', data: inView.code });
  }, [onBarcodeScanned]);
  return null;
}

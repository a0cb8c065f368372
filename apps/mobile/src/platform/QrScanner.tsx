import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { obtainPermission } from './permission';
import { system } from './system';

interface Props {
  onScan(text: string): void;
  onUnavailable(reason: 'denied' | 'missing'): void;
}

export function QrScanner({ onScan, onUnavailable }: Props) {
  const [ready, setReady] = useState(false);
  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    const permission = obtainPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync);
    Promise.all([permission, system.prepareScanner()]).then(
      ([granted]) => (granted ? setReady(true) : giveUp('denied')),
      () => giveUp('missing'),
    );
  }, []);
  return (
    <View style={{ width: '100%', maxWidth: 400, alignSelf: 'center', aspectRatio: 1 }}>
      {ready && (
        <CameraView
          style={{ flex: 1 }}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => onUnavailable('missing')}
        />
      )}
    </View>
  );
}

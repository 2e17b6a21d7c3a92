import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CODE_TYPES, type Scanner, type ScannerViewProps } from '../scanner';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: [...CODE_TYPES] };

function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data, type }) =>
        onScan({ data: data || '', type: CODE_TYPES.find((codeType) => codeType === type) ?? 'qr' })
      }
    />
  );
}

export const scanner: Scanner = {
  View: ScannerView,
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};

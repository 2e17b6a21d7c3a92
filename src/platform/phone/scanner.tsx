import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CODE_TYPES, type Scanner, type ScannerViewProps } from '../scanner';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: [...CODE_TYPES] };

function ScannerView({ isActive, isTorchOn, onScan }: ScannerViewProps): ReactElement | null {
  // CameraView's `active` prop exists on iOS only; unmounting releases the camera on both systems.
  if (!isActive) return null;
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

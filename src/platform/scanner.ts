import type { ComponentType } from 'react';

export const CODE_TYPES = ['qr', 'ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39'] as const;

export type CodeType = (typeof CODE_TYPES)[number];

export interface ScannedCode {
  /** As the camera reports it: possibly empty, and repeated while the code stays in view. */
  data: string;
  type: CodeType;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  onScan: (code: ScannedCode) => void;
}

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface Scanner {
  /** Holds the camera while mounted. It fills its parent, so overlays are siblings after it. */
  View: ComponentType<ScannerViewProps>;
  getPermission(): Promise<CameraPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<CameraPermission>;
}

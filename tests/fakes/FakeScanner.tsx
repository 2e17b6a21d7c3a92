import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import type {
  CameraPermission,
  CodeType,
  ScannedCode,
  Scanner,
  ScannerViewProps,
} from '@/platform/scanner';

import { Emitter } from '../../dev/platform/Emitter';

export class FakeScanner implements Scanner {
  permission: CameraPermission = 'granted';
  /** The user's response to the system prompt. */
  promptResult: CameraPermission = 'granted';
  isTorchOn = false;
  private readonly scans = new Emitter<ScannedCode>();

  readonly View = createScannerView(this);

  readonly onScan = this.scans.subscribe;

  getPermission(): Promise<CameraPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<CameraPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.getPermission();
  }

  /** Delivers one camera event to every active view. Call it inside `act`. */
  scanCode(data: string, type: CodeType = 'qr'): void {
    this.scans.emit({ data, type });
  }
}

function createScannerView(scanner: FakeScanner): Scanner['View'] {
  return function FakeScannerView({ isActive, isTorchOn, onScan }: ScannerViewProps): ReactElement {
    useEffect(() => (isActive ? scanner.onScan(onScan) : undefined), [isActive, onScan]);
    useEffect(() => {
      scanner.isTorchOn = isTorchOn;
    }, [isTorchOn]);
    return <View testID={isActive ? 'camera' : 'inactive-camera'} />;
  };
}

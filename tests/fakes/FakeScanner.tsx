import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Scanner, ScannerViewProps } from '@/platform/scanner';

import { FakeCamera } from '../../dev/platform/FakeCamera';

/** Call `scanCode` inside `act`. */
export class FakeScanner extends FakeCamera implements Scanner {
  isTorchOn = false;

  readonly View = createScannerView(this);

  setTorch(isTorchOn: boolean): void {
    this.isTorchOn = isTorchOn;
  }
}

function createScannerView(scanner: FakeScanner): Scanner['View'] {
  return function FakeScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
    useEffect(() => scanner.onScan(onScan), [onScan]);
    useEffect(() => scanner.setTorch(isTorchOn), [isTorchOn]);
    return <View testID="camera" />;
  };
}

import { useEffect, type CSSProperties, type KeyboardEvent, type ReactElement } from 'react';

import type { Scanner, ScannerViewProps } from '@/platform/scanner';

import { FakeCamera } from './FakeCamera';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  outline: 0,
  color: '#FAFAFA',
  colorScheme: 'dark',
  font: '13px system-ui',
  textAlign: 'center',
};

/** The viewfinder is a text field: type a code and press Enter, or call `scanCode`. */
export class BrowserScanner extends FakeCamera implements Scanner {
  readonly View = createScannerView(this);
}

function createScannerView(camera: FakeCamera): Scanner['View'] {
  function submitCode({ key, currentTarget: input }: KeyboardEvent<HTMLInputElement>): void {
    if (key !== 'Enter') return;
    camera.scanCode(input.value);
    input.value = '';
  }

  return function Viewfinder({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
    useEffect(() => camera.onScan(onScan), [onScan]);
    const background = `radial-gradient(${isTorchOn ? '#52525B' : '#27272A'}, #09090B)`;
    return (
      <input
        aria-label="Simulated camera"
        placeholder="Type a code, then Enter"
        style={{ ...INPUT_STYLE, background }}
        onKeyDown={submitCode}
      />
    );
  };
}

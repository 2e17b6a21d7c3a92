import type { PlatformAdapters } from '@/platform/adapters';
import type { Clipboard } from '@/platform/clipboard';
import type { Haptics } from '@/platform/haptics';
import type { Links } from '@/platform/links';
import type { Position } from '@/platform/position';

import { FakeBilling } from '../../dev/platform/FakeBilling';
import {
  createFakeCoreAdapters,
  type FakeAdapterOptions,
  type FakeCoreAdapters,
} from './createFakeCoreAdapters';
import { FakeAppleSignIn } from './FakeAppleSignIn';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakePhotos } from './FakePhotos';
import { FakePrinter } from './FakePrinter';
import { FakeScanner } from './FakeScanner';
import { FakeSharing } from './FakeSharing';

export interface FakeAdapters extends FakeCoreAdapters {
  scanner: FakeScanner;
  haptics: jest.Mocked<Haptics>;
  photos: FakePhotos;
  documentPicker: FakeDocumentPicker;
  printer: FakePrinter;
  sharing: FakeSharing;
  clipboard: jest.Mocked<Clipboard>;
  links: jest.Mocked<Links>;
  position: jest.Mocked<Position>;
  DatePicker: PlatformAdapters['DatePicker'];
  appleSignIn: FakeAppleSignIn;
  billing: FakeBilling;
}

/** One device for a screen test. */
export function createFakeAdapters(options?: FakeAdapterOptions): FakeAdapters {
  const core = createFakeCoreAdapters(options);
  return {
    ...core,
    scanner: new FakeScanner(),
    haptics: { playFeedback: jest.fn() },
    photos: new FakePhotos(core.files),
    documentPicker: new FakeDocumentPicker(core.files),
    printer: new FakePrinter(core.files),
    sharing: new FakeSharing(core.files),
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    position: {
      getCurrentPosition: jest
        .fn()
        .mockResolvedValue({ status: 'located', latitude: 48.8566, longitude: 2.3522 }),
    },
    DatePicker: FakeDatePicker,
    appleSignIn: new FakeAppleSignIn(),
    billing: new FakeBilling(),
  };
}

import type { CameraPermission, CodeType, ScannedCode } from '@/platform/scanner';

import { Emitter } from './Emitter';

/** The permission state and the code events of a scanner without a camera. */
export class FakeCamera {
  permission: CameraPermission = 'granted';
  /** The user's response to the system prompt. */
  promptResult: CameraPermission = 'granted';
  private readonly scans = new Emitter<ScannedCode>();

  readonly onScan = this.scans.subscribe;

  getPermission(): Promise<CameraPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<CameraPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.getPermission();
  }

  /** Delivers one camera event to every active view. */
  scanCode(data: string, type: CodeType = 'qr'): void {
    this.scans.emit({ data, type });
  }
}

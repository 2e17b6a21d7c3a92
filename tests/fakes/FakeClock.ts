import type { Clock } from '@/platform/clock';

/** Follows the system time until `setTime` freezes it. */
export class FakeClock implements Clock {
  private frozenTimeMs: number | null = null;

  now(): Date {
    return new Date(this.frozenTimeMs ?? Date.now());
  }

  setTime(time: Date | string): void {
    this.frozenTimeMs = new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.frozenTimeMs = this.now().getTime() + durationMs;
  }
}

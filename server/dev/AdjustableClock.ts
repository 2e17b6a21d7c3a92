/** Follows the system time unless `setTime` has frozen it. */
export class AdjustableClock {
  private frozenTime: Date | null = null;

  now(): Date {
    return new Date(this.frozenTime ?? Date.now());
  }

  setTime(time: Date | null): void {
    this.frozenTime = time;
  }
}

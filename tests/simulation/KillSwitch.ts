/** Terminates a simulated process before one of its later calls to storage. */
export class KillSwitch {
  isKilled = false;
  private remainingCallCount = Infinity;

  killAfter(callCount: number): void {
    this.remainingCallCount = callCount;
  }

  reset(): void {
    this.isKilled = false;
    this.remainingCallCount = Infinity;
  }

  /** Counts each call of an asynchronous method of `target`. From the kill on, all reject. */
  guardMethods<Target extends object>(target: Target, methodNames: (keyof Target)[]): Target {
    for (const name of methodNames) {
      const method = (target[name] as (...args: unknown[]) => Promise<unknown>).bind(target);
      Object.assign(target, {
        [name]: (...args: unknown[]) => {
          this.isKilled ||= this.remainingCallCount-- <= 0;
          return this.isKilled ? Promise.reject(new Error('process was killed')) : method(...args);
        },
      });
    }
    return target;
  }
}

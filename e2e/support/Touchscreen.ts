import type { CDPSession, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 8;

/** Sends real touch events, which Playwright's own API limits to single taps. */
export class Touchscreen {
  private constructor(private readonly session: CDPSession) {}

  static async attach(page: Page): Promise<Touchscreen> {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setTouchEmulationEnabled', { enabled: true, maxTouchPoints: 2 });
    return new Touchscreen(session);
  }

  /** Moves one finger along each path, all at the same time. */
  async drag(...paths: [from: Point, to: Point][]): Promise<void> {
    for (let step = 0; step <= STEP_COUNT; step += 1) {
      const ratio = step / STEP_COUNT;
      const touchPoints = paths.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * ratio,
        y: from.y + (to.y - from.y) * ratio,
      }));
      await this.dispatchTouch(step === 0 ? 'touchStart' : 'touchMove', touchPoints);
    }
    await this.dispatchTouch('touchEnd', []);
  }

  /** Queues the four events at once, so that a slow machine does not separate the taps. */
  async doubleTap(point: Point): Promise<void> {
    await Promise.all([
      this.dispatchTouch('touchStart', [point]),
      this.dispatchTouch('touchEnd', []),
      this.dispatchTouch('touchStart', [point]),
      this.dispatchTouch('touchEnd', []),
    ]);
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Point[],
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

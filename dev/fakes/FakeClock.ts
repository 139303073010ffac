import type { Instant } from '@atiya/core/time/timeZone';

import type { Clock } from '../../server/src/adapters/clock';

/** Follows the system clock until `setNow` fixes it. */
export class FakeClock implements Clock {
  private fixedTime: Instant | null = null;

  getNow(): Date {
    return new Date(this.fixedTime ?? Date.now());
  }

  setNow(time: Instant | null): void {
    this.fixedTime = time;
  }
}

import type { Clock } from '../../server/src/time.ts';

/** Runs with the real time, but can be put forward. */
export interface DevClock extends Clock {
  aheadMs: number;
}

export function createClock(aheadMs = 0): DevClock {
  const clock = { aheadMs, now: () => new Date(Date.now() + clock.aheadMs) };
  return clock;
}

import type { Clock } from '@voucher/server/platform/clock';

export interface MovableClock extends Clock {
  move(byMs: number): void;
}

/** Real time plus an offset. With `frozenAt`, time passes only when it is moved. */
export function createMovableClock({
  offsetMs,
  frozenAt,
  onMove,
}: {
  offsetMs: number;
  frozenAt?: Date;
  onMove(offsetMs: number): void;
}): MovableClock {
  return {
    now: () => new Date((frozenAt?.getTime() ?? Date.now()) + offsetMs),
    move(byMs) {
      offsetMs += byMs;
      onMove(offsetMs);
    },
  };
}

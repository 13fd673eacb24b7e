import type { Clock } from '@voucher/server/platform/clock';

export interface MovableClock extends Clock {
  move(byMs: number): void;
}

/** Real time plus an offset. With `frozenAt`, time passes only when it is moved. */
export function createMovableClock({
  offsetMs,
  frozenAt,
  startsAt,
  onMove,
}: {
  offsetMs: number;
  frozenAt?: Date;
  startsAt?: Date;
  onMove(offsetMs: number): void;
}): MovableClock {
  const aheadMs = startsAt ? startsAt.getTime() - Date.now() : 0;
  return {
    now: () => new Date((frozenAt?.getTime() ?? Date.now() + aheadMs) + offsetMs),
    move(byMs) {
      offsetMs += byMs;
      onMove(offsetMs);
    },
  };
}

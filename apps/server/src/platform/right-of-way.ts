import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@voucher/core';
import type { Route } from '@voucher/core/api';

/** Enough to share a commit, and few enough to take no longer than a payment does. */
const SLICE = 4;
/** With that slice, top-ups use about a third of the process. */
const PAUSE_MS = 25;

/**
 * Keeps a top-up rush from delaying payments: while payments are arriving, requests that give way
 * are let in a slice at a time. Gives a promise only to a request that has to wait.
 */
export function createRightOfWay(): (priority: Route['priority']) => Promise<void> | undefined {
  const waiting: (() => void)[] = [];
  let lastPaymentAt = -Infinity;
  let isPacing = false;
  const arePaymentsArriving = (): boolean => performance.now() - lastPaymentAt < SECOND_MS;

  async function pace(): Promise<void> {
    isPacing = true;
    while (waiting.length > 0) {
      for (const admit of waiting.splice(0, arePaymentsArriving() ? SLICE : Infinity)) admit();
      await sleep(PAUSE_MS);
    }
    isPacing = false;
  }

  return (priority) => {
    if (priority === 'payment') lastPaymentAt = performance.now();
    if (priority !== 'givesWay' || !arePaymentsArriving()) return;
    return new Promise((admit) => {
      waiting.push(admit);
      if (!isPacing) void pace();
    });
  };
}

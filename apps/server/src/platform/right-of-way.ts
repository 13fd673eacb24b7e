import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@voucher/core';
import type { Route } from '@voucher/core/api';

/** Enough to share a commit, and few enough to take about a payment's own time. */
const SLICE = 8;
const BUSY_SHARE = 0.5;
/** However busy payments keep the process, a slice goes this often. */
const LONGEST_PAUSE_MS = 20;

/**
 * Keeps a top-up rush from delaying payments. While payments are arriving, requests that give way
 * are let in a slice at a time, each once the process has had as much rest as work since the last.
 * Gives a promise only to a request that has to wait.
 */
export function createRightOfWay(): (priority: Route['priority']) => Promise<void> | undefined {
  const waiting: (() => void)[] = [];
  let lastPaymentAt = -Infinity;
  let isPacing = false;
  const arePaymentsArriving = (): boolean => performance.now() - lastPaymentAt < SECOND_MS;

  async function pause(): Promise<void> {
    const start = performance.eventLoopUtilization();
    for (;;) {
      await sleep(1);
      const { utilization, active, idle } = performance.eventLoopUtilization(start);
      if (utilization <= BUSY_SHARE || active + idle >= LONGEST_PAUSE_MS) return;
    }
  }

  async function pace(): Promise<void> {
    isPacing = true;
    while (waiting.length > 0) {
      for (const admit of waiting.splice(0, arePaymentsArriving() ? SLICE : Infinity)) admit();
      await pause();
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

import type { Refusals, Routes } from './route';

export const giftRefusals = {} as const satisfies Refusals;

export const giftRoutes = {} as const satisfies Routes;

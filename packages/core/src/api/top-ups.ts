import type { Refusals, Routes } from './route';

export const topUpRefusals = {} as const satisfies Refusals;

export const topUpRoutes = {} as const satisfies Routes;

import type { Refusals, Routes } from './route';

export const settlementRefusals = {} as const satisfies Refusals;

export const settlementRoutes = {} as const satisfies Routes;

import type { Refusals, Routes } from './route';

export const nearbyRefusals = {} as const satisfies Refusals;

export const nearbyRoutes = {} as const satisfies Routes;

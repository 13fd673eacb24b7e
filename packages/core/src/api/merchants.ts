import type { Refusals, Routes } from './route';

export const merchantRefusals = {} as const satisfies Refusals;

export const merchantRoutes = {} as const satisfies Routes;

import type { Refusals, Routes } from './route';

export const operatorRefusals = {} as const satisfies Refusals;

export const operatorRoutes = {} as const satisfies Routes;

import type { Refusals, Routes } from './route';

export const fraudRefusals = {} as const satisfies Refusals;

export const fraudRoutes = {} as const satisfies Routes;

import type { Refusals, Routes } from './route';

export const mallRefusals = {} as const satisfies Refusals;

export const mallRoutes = {} as const satisfies Routes;

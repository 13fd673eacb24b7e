import type { Refusals, Routes } from './route';

export const cardRefusals = {} as const satisfies Refusals;

export const cardRoutes = {} as const satisfies Routes;

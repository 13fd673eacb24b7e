import type { Refusals, Routes } from './route';

export const bankAccountRefusals = {} as const satisfies Refusals;

export const bankAccountRoutes = {} as const satisfies Routes;

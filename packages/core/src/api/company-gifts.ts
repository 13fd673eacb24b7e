import type { Refusals, Routes } from './route';

export const companyGiftRefusals = {} as const satisfies Refusals;

export const companyGiftRoutes = {} as const satisfies Routes;

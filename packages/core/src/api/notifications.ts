import type { Refusals, Routes } from './route';

export const notificationRefusals = {} as const satisfies Refusals;

export const notificationRoutes = {} as const satisfies Routes;

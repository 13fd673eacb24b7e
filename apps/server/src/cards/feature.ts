import type { Feature } from '../platform/serve';

export const cardsFeature: Feature = { routes() {} };

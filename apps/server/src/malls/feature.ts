import type { Feature } from '../platform/serve';

export const mallsFeature: Feature = { routes() {} };

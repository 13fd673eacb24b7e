import { fileURLToPath } from 'node:url';

// The bundled command lies as deep under apps/ as this file does, so these paths hold for both.
const built = (path: string): string => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const SITES = {
  app: built('mobile/dist/web'),
  console: built('console/dist'),
  sandbox: built('sandbox/dist'),
};

import type { Biometrics } from './biometrics';

export const biometrics: Biometrics = {
  kind: async () => null,
  enrol: async () => null,
  credential: async () => null,
  forget: async () => {},
};

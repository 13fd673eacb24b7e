import type { nearby as korean } from '../ko/nearby';
import type { Translation } from '../types';

export const nearby: Translation<typeof korean> = {
  refusals: {},
};

import type { malls as korean } from '../ko/malls';
import type { Translation } from '../types';

export const malls: Translation<typeof korean> = {
  refusals: {},
};

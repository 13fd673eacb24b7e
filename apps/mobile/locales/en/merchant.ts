import type { merchant as korean } from '../ko/merchant';
import type { Translation } from '../types';

export const merchant: Translation<typeof korean> = {
  refusals: {},
};

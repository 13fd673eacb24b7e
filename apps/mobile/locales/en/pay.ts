import type { pay as korean } from '../ko/pay';
import type { Translation } from '../types';

export const pay: Translation<typeof korean> = {
  refusals: {},
};

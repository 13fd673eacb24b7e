import type { gifts as korean } from '../ko/gifts';
import type { Translation } from '../types';

export const gifts: Translation<typeof korean> = {
  refusals: {},
};

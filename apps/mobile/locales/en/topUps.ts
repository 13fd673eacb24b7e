import type { topUps as korean } from '../ko/topUps';
import type { Translation } from '../types';

export const topUps: Translation<typeof korean> = {
  refusals: {},
};

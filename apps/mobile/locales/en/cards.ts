import type { cards as korean } from '../ko/cards';
import type { Translation } from '../types';

export const cards: Translation<typeof korean> = {
  refusals: {},
};

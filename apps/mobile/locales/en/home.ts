import type { home as korean } from '../ko/home';
import type { Translation } from '../types';

export const home: Translation<typeof korean> = {};

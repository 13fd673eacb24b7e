import type { history as korean } from '../ko/history';
import type { Translation } from '../types';

export const history: Translation<typeof korean> = {};

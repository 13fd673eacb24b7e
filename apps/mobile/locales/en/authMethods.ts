import type { authMethods as korean } from '../ko/authMethods';
import type { Translation } from '../types';

export const authMethods: Translation<typeof korean> = {};

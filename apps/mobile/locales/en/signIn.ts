import type { signIn as korean } from '../ko/signIn';
import type { Translation } from '../types';

export const signIn: Translation<typeof korean> = {
  refusals: {},
};

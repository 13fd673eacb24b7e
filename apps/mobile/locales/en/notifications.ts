import type { notifications as korean } from '../ko/notifications';
import type { Translation } from '../types';

export const notifications: Translation<typeof korean> = {
  refusals: {},
};

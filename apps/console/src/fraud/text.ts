import type { SameKeys } from '../text/types';

export const ko = {};

export const en: SameKeys<typeof ko> = {};

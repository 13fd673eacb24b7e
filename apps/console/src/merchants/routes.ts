import type { ConsolePage } from '../shell/page';

export const pages: ConsolePage[] = [];

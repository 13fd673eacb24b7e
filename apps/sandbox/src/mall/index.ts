import type { StartExtension } from '../extension';

export const startMall: StartExtension = async () => ({});

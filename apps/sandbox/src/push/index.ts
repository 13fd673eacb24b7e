import type { StartExtension } from '../extension';

export const startPush: StartExtension = async () => ({});

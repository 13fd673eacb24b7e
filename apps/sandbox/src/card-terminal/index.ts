import type { StartExtension } from '../extension';

export const startCardTerminal: StartExtension = async () => ({});

import type { Push } from './push';

// Expo's push service does not reach browsers. The inbox polls instead.
export const push: Push = { token: async () => null, listen: () => () => {} };

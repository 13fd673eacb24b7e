import { useDeferredValue } from 'react';

/** False at first, so that a light part can answer the tap while the rest is still to be drawn. */
export function useSecondPass(): boolean {
  return useDeferredValue(true, false);
}

import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface KeyHandlers {
  onDigit: (digit: string) => void;
  onErase: () => void;
}

/** A phone has only the keys on the screen. */
export function useHardwareKeys(
  _keypad: RefObject<View | null>,
  _handlers: KeyHandlers | null,
): void {}

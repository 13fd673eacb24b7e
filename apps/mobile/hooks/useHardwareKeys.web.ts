import { useLayoutEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyHandlers } from './useHardwareKeys';

/** Covered screens stay mounted, and a password must never land in the amount behind it. */
function isInFront(keypad: HTMLElement): boolean {
  const topSheet = [...document.querySelectorAll('[aria-modal="true"]')].at(-1);
  return topSheet
    ? topSheet.contains(keypad)
    : keypad.offsetParent !== null && !keypad.closest('[aria-hidden="true"]');
}

export function useHardwareKeys(
  keypad: RefObject<View | null>,
  handlers: KeyHandlers | null,
): void {
  // Before the paint, so that a keypad which can be seen already hears its keys.
  useLayoutEffect(() => {
    if (!handlers) return;
    const onKeyDown = ({ key, target, ctrlKey, metaKey, altKey }: KeyboardEvent): void => {
      const isTypingElsewhere = (target as Element).matches('input, textarea');
      if (ctrlKey || metaKey || altKey || isTypingElsewhere) return;
      if (!isInFront(keypad.current as unknown as HTMLElement)) return;
      if (/^\d$/.test(key)) handlers.onDigit(key);
      if (key === 'Backspace') handlers.onErase();
    };
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [keypad, handlers]);
}

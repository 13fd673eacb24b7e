import { FlashList } from '@shopify/flash-list';
import { readPhone } from '@voucher/core';
import { useEffect } from 'react';
import { AmountEntry, PagedList, Sheet, TextField } from '@/components';
import { AuthPrompt } from '@/screens/confirmation/AuthPrompt';
import { PasswordPad } from '@/screens/confirmation/PasswordPad';
import { Viewfinder } from '@/screens/pay/Viewfinder';
import { haptics } from '@/services/haptics';
import { Scanner } from '@/services/Scanner';
import { usePermission } from '@/services/usePermission';

const STEP_MS = 100;

/** A module runs when one of its exports is first read (see metro.config.js). */
const STEPS: (() => unknown)[] = [
  () => Sheet,
  () => [AmountEntry, TextField, haptics, AuthPrompt, PasswordPad],
  () => [Viewfinder, Scanner],
  () => readPhone(''),
  () => [PagedList, FlashList],
];

/** Loads the core job's larger parts once Home is up, one at a time, so that no tap waits for one. */
export function useWarmUp(): void {
  // Only reads it, so that Pay QR knows at once what to draw.
  usePermission('camera');
  useEffect(() => {
    const timers = STEPS.map((step, index) => setTimeout(step, (index + 1) * STEP_MS));
    return () => timers.forEach(clearTimeout);
  }, []);
}

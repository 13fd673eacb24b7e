import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@voucher/core';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  language: Language | 'device';
  isBalanceHidden: boolean;
}

/** They belong to the device, and outlast a sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: 'device', isBalanceHidden: false }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    // The launch reads them, so that the first screen never flashes a hidden balance.
    skipHydration: true,
  }),
);

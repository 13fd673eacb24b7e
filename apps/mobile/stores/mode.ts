import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The shop that is open in Merchant Mode, or null in Personal Mode. It outlasts a restart. */
export const useMode = create(
  persist<{ merchantId: string | null }>(() => ({ merchantId: null }), {
    name: 'mode',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

import { useEffect } from 'react';
import { create } from 'zustand';
import { DeviceCheck } from '@/services/DeviceCheck';

const useVerdict = create<boolean | undefined>(() => undefined);

/** Runs the launch check. Mounted once, at the root. */
export function useLaunchCheck(): void {
  useEffect(() => {
    void DeviceCheck.isTrusted().then((isTrusted) => useVerdict.setState(isTrusted));
  }, []);
}

/** Undefined until the launch check has answered. */
export function useDeviceTrust(): boolean | undefined {
  return useVerdict();
}

import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { permissions, type PermissionName, type PermissionState } from './permissions';

export interface Permission {
  /** Undefined until the system has answered. */
  state: PermissionState | undefined;
  /** Shows the system's question, if it still can be shown. */
  request(): Promise<PermissionState>;
  /** For an "Allow" button: asks where it can, and otherwise opens the system settings. */
  allow(): Promise<void>;
}

// Shared, so that a grant on one screen shows on those mounted under it.
const useStates = create<Partial<Record<PermissionName, PermissionState>>>(() => ({}));

function remember(name: PermissionName, state: PermissionState): PermissionState {
  useStates.setState({ [name]: state });
  return state;
}

/** Follows a permission, also when it is changed in the system settings. */
export function usePermission(name: PermissionName): Permission {
  const state = useStates((states) => states[name]);

  useEffect(() => {
    const refresh = async (): Promise<void> => void remember(name, await permissions.state(name));
    void refresh();
    const listener = AppState.addEventListener('change', (status) => {
      if (status === 'active') void refresh();
    });
    return () => listener.remove();
  }, [name]);

  const request = async (): Promise<PermissionState> =>
    remember(name, await permissions.request(name));

  return {
    state,
    request,
    allow: async () => void (await (state === 'blocked' ? permissions.openSettings() : request())),
  };
}

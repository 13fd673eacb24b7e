import type { PermissionName } from '@/services/permissions';

type Answer = 'granted' | 'askable' | 'blocked';

function newPhone() {
  return {
    permissions: {
      notifications: 'granted',
      camera: 'askable',
      photos: 'askable',
      location: 'askable',
      contacts: 'askable',
    } as Record<PermissionName, Answer>,
    /** What the user answers when the system asks. */
    answer: 'granted' as Answer,
    rooted: false,
    /** Paths outside the app that exist. */
    files: [] as string[],
    /** `null`: no biometrics are set up. */
    finger: null as 'matches' | 'cancels' | null,
    biometricPrompts: 0,
    keychain: new Map<string, string>(),
    position: null as { latitude: number; longitude: number } | null,
    /** What the contact picker returns. */
    contact: null as object | null,
    /** Data of the push whose tap launched the app. */
    launchPush: null as object | null,
  };
}

/** The phone under the native libraries. Tests set its fields; the app's own services run for real. */
export const phone = newPhone();

export function resetPhone() {
  Object.assign(phone, newPhone());
}

export function permissionCalls(name: PermissionName) {
  const get = async () => ({
    granted: phone.permissions[name] === 'granted',
    canAskAgain: phone.permissions[name] !== 'blocked',
  });
  const request = async () => {
    if (phone.permissions[name] === 'askable') phone.permissions[name] = phone.answer;
    return get();
  };
  return [get, request];
}

import { showToast } from '@/components';
import { i18n } from '@/locales';
import type { PermissionName, Permissions, PermissionState } from './permissions';

const STATES = { granted: 'granted', prompt: 'askable', denied: 'blocked' } as const;

interface BrowserPermission {
  name: 'notifications' | 'camera' | 'geolocation';
  /** Rejects when the user refuses. */
  use(): Promise<unknown>;
}

const BROWSER: Record<PermissionName, BrowserPermission | PermissionState> = {
  notifications: {
    name: 'notifications',
    use: async () => {
      if ((await Notification.requestPermission()) !== 'granted') throw new Error('Refused');
    },
  },
  camera: {
    name: 'camera',
    use: async () => {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      for (const track of stream.getTracks()) track.stop();
    },
  },
  location: {
    name: 'geolocation',
    use: () =>
      new Promise((found, failed) => navigator.geolocation.getCurrentPosition(found, failed)),
  },
  // The file chooser needs no permission.
  photos: 'granted',
  contacts: 'unavailable',
};

export const permissions: Permissions = {
  async state(name) {
    const permission = BROWSER[name];
    if (typeof permission === 'string') return permission;
    return navigator.permissions.query({ name: permission.name }).then(
      ({ state }) => STATES[state],
      () => 'unavailable',
    );
  },
  async request(name) {
    const permission = BROWSER[name];
    if (typeof permission === 'string') return permission;
    return permission.use().then(
      () => 'granted',
      () => 'blocked',
    );
  },
  // A page cannot open the browser's settings.
  openSettings: async () => showToast(i18n.t('notifications.permission.inBrowser'), 'info'),
};

import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import * as Contacts from 'expo-contacts/legacy';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { createAlertChannel } from './push';

export type PermissionName = 'notifications' | 'camera' | 'photos' | 'location' | 'contacts';

/**
 * - `askable`: `request` shows the system's question.
 * - `blocked`: only the system settings can grant it.
 * - `unavailable`: this device has no such feature.
 */
export type PermissionState = 'granted' | 'askable' | 'blocked' | 'unavailable';

export interface Permissions {
  state(name: PermissionName): Promise<PermissionState>;
  request(name: PermissionName): Promise<PermissionState>;
  openSettings(): Promise<void>;
}

type Ask = () => Promise<PermissionResponse>;

const SYSTEM: Record<PermissionName, { get: Ask; request: Ask }> = {
  notifications: {
    get: Notifications.getPermissionsAsync,
    request: async () => {
      // Android 13 shows its question only once the app has a channel.
      await createAlertChannel();
      return Notifications.requestPermissionsAsync();
    },
  },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  photos: {
    get: ImagePicker.getMediaLibraryPermissionsAsync,
    request: ImagePicker.requestMediaLibraryPermissionsAsync,
  },
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  contacts: { get: Contacts.getPermissionsAsync, request: Contacts.requestPermissionsAsync },
};

// Limited access to photos or contacts reads as granted, which is enough for the system pickers.
function stateOf({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export const permissions: Permissions = {
  state: async (name) => stateOf(await SYSTEM[name].get()),
  request: async (name) => stateOf(await SYSTEM[name].request()),
  openSettings: () => Linking.openSettings(),
};

import * as Device from 'expo-device';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export interface DeviceChecker {
  isTrusted(): Promise<boolean>;
}

/** Files that rooting and jailbreaking tools leave, beyond those that expo-device looks for. */
const TRACES = Platform.select({
  android: [
    '/system/bin/su',
    '/sbin/su',
    '/su/bin/su',
    '/vendor/bin/su',
    '/data/local/bin/su',
    '/data/local/xbin/su',
    '/sbin/.magisk',
    '/data/adb/magisk',
    '/data/adb/ksu',
    '/system/framework/XposedBridge.jar',
  ],
  default: ['/var/jb', '/var/binpack', '/Applications/Sileo.app', '/Applications/Zebra.app'],
});

function isVisible(path: string): boolean {
  try {
    return Paths.info(`file://${path}`).exists;
  } catch {
    // Without access to a path, the other checks decide.
    return false;
  }
}

export const DeviceCheck: DeviceChecker = {
  async isTrusted() {
    // A check that was made to fail is no proof of a sound phone.
    if (await Device.isRootedExperimentalAsync().catch(() => true)) return false;
    // Emulators ship with `su`.
    return !(Device.isDevice && TRACES.some(isVisible));
  },
};

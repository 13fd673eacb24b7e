import { isRootedExperimentalAsync } from 'expo-device';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { phone } from '@/testing/phone';
import { DeviceCheck } from './DeviceCheck';

test('a sound phone is trusted, and a rooted one is not', async () => {
  expect(await DeviceCheck.isTrusted()).toBe(true);
  phone.rooted = true;
  expect(await DeviceCheck.isTrusted()).toBe(false);
});

test('a trace of a rooting tool fails the check', async () => {
  phone.files = [Platform.OS === 'android' ? '/sbin/.magisk' : '/var/jb'];
  expect(await DeviceCheck.isTrusted()).toBe(false);
});

test('a system check that throws counts as failed', async () => {
  jest.mocked(isRootedExperimentalAsync).mockRejectedValueOnce(new Error('hooked'));
  expect(await DeviceCheck.isTrusted()).toBe(false);
});

test('the check works without file access', async () => {
  jest.mocked(Paths.info).mockImplementation(() => {
    throw new Error('No permission');
  });
  expect(await DeviceCheck.isTrusted()).toBe(true);
  phone.rooted = true;
  expect(await DeviceCheck.isTrusted()).toBe(false);
});

import { phone } from '@/testing/phone';
import { biometrics } from './biometrics';

test('a phone without biometrics offers none', async () => {
  expect(await biometrics.kind()).toBeNull();
  phone.finger = 'matches';
  expect(await biometrics.kind()).toBe('fingerprint');
});

test('enrolling, enrolling again and confirming each show one prompt', async () => {
  phone.finger = 'matches';
  const first = await biometrics.enrol('Confirm');
  expect(phone.biometricPrompts).toBe(1);
  const second = await biometrics.enrol('Confirm');
  expect(phone.biometricPrompts).toBe(2);
  expect(second).toMatch(/^[0-9a-f]{64}$/);
  expect(second).not.toBe(first);
  expect(await biometrics.credential('Pay')).toBe(second);
  expect(phone.biometricPrompts).toBe(3);
});

test('a cancelled prompt or a forgotten secret gives no credential', async () => {
  phone.finger = 'matches';
  await biometrics.enrol('Confirm');
  phone.finger = 'cancels';
  expect(await biometrics.credential('Pay')).toBeNull();
  expect(await biometrics.enrol('Confirm')).toBeNull();
  phone.finger = 'matches';
  await biometrics.forget();
  expect(await biometrics.credential('Pay')).toBeNull();
});

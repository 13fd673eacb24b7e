import { expect, test } from 'vitest';
import { readSettings } from './settings';

const key = 'k'.repeat(32);
const complete = {
  DATABASE_URL: 'postgres://voucher@localhost/voucher',
  SECRET_KEY: key,
  BANK_URL: 'https://bank.example/voucher/',
  BANK_KEY: key,
  SMS_URL: 'http://127.0.0.1:9000',
  SMS_KEY: key,
  CARD_NETWORK_KEY: key,
};

test('every missing variable is named at once, and an empty one counts as missing', () => {
  expect(() => readSettings({ SECRET_KEY: ' ' })).toThrow(
    Object.keys(complete)
      .map((name) => `  ${name} is not set`)
      .join('\n'),
  );
});

test('by default it listens on loopback, trusts no proxy and serves no metrics', () => {
  expect(readSettings(complete)).toMatchObject({
    address: { host: '127.0.0.1', port: 3000 },
    metricsAddress: undefined,
    config: {
      mode: 'production',
      trustedProxies: 0,
      bank: { url: 'https://bank.example/voucher' },
    },
  });
});

test.each([
  ['SECRET_KEY', 'hunter2', 'at least 32 characters'],
  ['BANK_URL', 'http://bank.example', 'https://'],
  ['SMS_URL', 'sms.example', 'https://'],
  ['DATABASE_URL', 'mysql://root:hunter2@db/voucher', 'PostgreSQL address'],
  ['PORT', 'eighty', 'whole number'],
  ['WORKERS', '1.5', 'whole number'],
])('%s=%s is refused with the reason, and without the value', (name, value, reason) => {
  const read = () => readSettings({ ...complete, [name]: value });
  expect(read).toThrow(new RegExp(`${name} must .*${reason}`));
  expect(read).not.toThrow(value);
});

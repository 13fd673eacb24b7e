import { expect, test } from 'vitest';
import { readCheckoutMessage } from './malls';

const id = '5b0c6f0e-7d0a-4a53-9a55-0f3f2f6f8f11';

test("a checkout message gives its request's id", () => {
  expect(readCheckoutMessage(`voucher-checkout:${id}`)).toBe(id);
});

test.each([id, 'voucher-checkout:../../wallet', `voucher-checkout:${id}?price=1`, '{}', ''])(
  'the message "%s" is ignored',
  (message) => {
    expect(readCheckoutMessage(message)).toBeNull();
  },
);

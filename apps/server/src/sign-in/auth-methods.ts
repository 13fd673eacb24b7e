import { checkPasswordStrength } from '@voucher/core';
import type { Confirmation } from '@voucher/core/api';
import { eq } from 'drizzle-orm';
import { confirm, verifierOf } from '../confirmation/confirm';
import { hashPassword } from '../confirmation/password-hash';
import type { Context } from '../platform/context';
import type { Keys } from '../platform/keys';
import type { Books } from '../platform/operation';
import { ensure, refuseField } from '../platform/refused';
import { changeCredentials, enrol, signOutOtherDevices, type DevicePassword } from './devices';
import type { Caller, User } from './guard';
import { devices, users } from './tables';

export function replacePassword(
  books: Books,
  keys: Keys,
  caller: Caller,
  given: DevicePassword,
  passwordHash: string,
): void {
  books.write((db) => db.update(users).set({ passwordHash }).where(eq(users.id, caller.userId)));
  enrol(books, keys, caller, given);
  signOutOtherDevices(books, caller);
}

export async function setPassword(
  context: Context,
  user: User,
  given: DevicePassword & { auth?: Confirmation },
): Promise<void> {
  const { keys } = context;
  ensure(checkPasswordStrength(given.password, user.birthDate));
  const passwordHash = await hashPassword(keys, given.password);

  await changeCredentials(context, user, (books, current) => {
    if (current.hasPassword) {
      const objection = confirm(
        books,
        keys,
        current,
        given.auth ?? refuseField('auth', 'Changing the password needs a confirmation'),
      );
      if (objection) return objection;
    }
    replacePassword(books, keys, current, given, passwordHash);
    return null;
  });
}

/** A pattern or a biometric secret belongs to one device. A null credential removes it. */
export function setDeviceMethod(
  context: Context,
  user: User,
  method: 'pattern' | 'biometric',
  credential: string | null,
  auth: Confirmation,
): Promise<void> {
  const { keys } = context;
  return changeCredentials(context, user, (books, current) => {
    const objection = confirm(books, keys, current, auth);
    if (objection) return objection;
    const verifier =
      credential &&
      verifierOf(keys, user.deviceId, { method, credential, deviceSecret: auth.deviceSecret });
    books.write((db) =>
      db
        .update(devices)
        .set({ [`${method}Verifier`]: verifier })
        .where(eq(devices.id, user.deviceId)),
    );
    return null;
  });
}

import { NEW_DEVICE_MS, later, type Refusal } from '@voucher/core';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { judgeTry, verifierOf } from '../confirmation/confirm';
import { isPassword } from '../confirmation/password-hash';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import type { Queries } from '../platform/database';
import type { Keys } from '../platform/keys';
import type { Books, LockedReader } from '../platform/operation';
import { ensure, refuse, refuseField } from '../platform/refused';
import { loadCaller, type Caller } from './guard';
import { hashDeviceSecret } from './sessions';
import { devices, sessions, users } from './tables';

export interface DevicePassword {
  password: string;
  deviceSecret: string;
}

/** Changes how a user authenticates, under their wallet's lock. A refusal that `decide` returns still commits. */
export async function changeCredentials<Loaded = undefined>(
  { runner }: Context,
  { userId, sessionId }: Caller,
  decide: (books: Books, current: Caller, loaded: Loaded) => Refusal | null,
  load?: (reader: LockedReader) => Promise<Loaded>,
): Promise<void> {
  const objection = await runner.run({
    lane: 'credentials',
    wallets: [userId],
    load: (reader) => Promise.all([loadCaller(reader, sessionId), load?.(reader)]),
    decide: (books, [current, loaded]) => decide(books, current, loaded as Loaded),
  });
  ensure(objection);
}

/** Lets this device confirm with the password. The device on which a user signs up is never new. */
export function enrol(
  books: Books,
  keys: Keys,
  caller: Caller,
  { password, deviceSecret }: DevicePassword,
): void {
  const { userId, deviceId } = caller;
  const secretHash = hashDeviceSecret(keys, deviceSecret);
  if (caller.secretHash !== null && caller.secretHash !== secretHash) {
    refuseField('deviceSecret', 'Not the secret with which this device signed in');
  }
  const passwordVerifier = verifierOf(keys, deviceId, {
    method: 'password',
    credential: password,
    deviceSecret,
  });
  const newUntil = caller.newUntil ?? later(books.now, caller.hasPassword ? NEW_DEVICE_MS : 0);
  // A device that signed in without its secret takes over from its own earlier row.
  books.write((db) =>
    db
      .update(devices)
      .set({ secretHash: null })
      .where(and(eq(devices.userId, userId), eq(devices.secretHash, secretHash))),
  );
  books.write((db) =>
    db
      .update(devices)
      .set({ secretHash, passwordVerifier, newUntil })
      .where(eq(devices.id, deviceId)),
  );
}

export function signOutOtherDevices(books: Books, { userId, deviceId }: Caller): void {
  const isOther = and(eq(devices.userId, userId), ne(devices.id, deviceId));
  books.write((db) =>
    db
      .update(devices)
      .set({ passwordVerifier: null, patternVerifier: null, biometricVerifier: null })
      .where(isOther),
  );
  books.write((db) =>
    db
      .delete(sessions)
      .where(
        inArray(sessions.deviceId, db.select({ id: devices.id }).from(devices).where(isOther)),
      ),
  );
}

async function readPasswordHash(db: Queries, userId: string): Promise<string | null> {
  const [user] = await db
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.id, userId));
  return user!.passwordHash;
}

export async function enrolNewDevice(
  context: Context,
  caller: Caller,
  given: DevicePassword,
): Promise<void> {
  const { keys } = context;
  const { userId } = caller;
  const passwordHash =
    (await readPasswordHash(context.db, userId)) ??
    refuse('SIGN_IN_UNFINISHED', { step: 'password' });
  // The slow hash runs outside the lock. Its answer is told only if the try counts.
  const matches = await isPassword(keys, passwordHash, given.password);

  await changeCredentials(
    context,
    caller,
    (books, current, currentHash: string | null) => {
      const objection = judgeTry(books, userId, matches && currentHash === passwordHash);
      if (objection) return objection;
      enrol(books, keys, current, given);
      if (current.newUntil === null) {
        notify(books, userId, {
          type: 'Notice',
          text: {
            ko: '새 기기에서 로그인했어요. 본인이 아니라면 바로 비밀번호를 바꿔 주세요.',
            en: 'A new device signed in. If it was not you, change your password now.',
          },
        });
      }
      return null;
    },
    (reader) => readPasswordHash(reader.db, userId),
  );
}

import { koreanDay } from '@voucher/core';
import { eq } from 'drizzle-orm';
import { claimWaitingGifts, loadWaitingGifts, waitingGiftSenders } from '../gifts/waiting';
import { acceptInvitations } from '../merchants/invitations';
import type { Context } from '../platform/context';
import { phoneLock } from '../platform/operation';
import { refuse, refuseField } from '../platform/refused';
import { loadCaller, type Caller } from './guard';
import { users } from './tables';

const EARLIEST_BIRTH_DATE = '1900-01-01';

/** Finishes sign-up: from here on the number is registered. */
export async function saveProfile(
  context: Context,
  caller: Caller,
  { name, birthDate }: { name: string; birthDate: string },
): Promise<void> {
  if (birthDate < EARLIEST_BIRTH_DATE || birthDate > koreanDay(context.clock.now())) {
    refuseField('birthDate', 'Expected a date from 1900 to today');
  }
  const { userId, phone } = caller;

  await context.runner.run({
    lane: 'signUps',
    names: [phoneLock(phone)],
    wallets: [userId],
    moreWallets: (reader) => waitingGiftSenders(reader, phone),
    load: (reader) =>
      Promise.all([loadCaller(reader, caller.sessionId), loadWaitingGifts(reader, phone)]),
    decide(books, [current, waiting]) {
      if (current.name !== null) {
        // A repeat after a lost reply succeeds, but only for a device that could read these anyway.
        const isRepeat =
          !current.hasPassword && current.name === name && current.birthDate === birthDate;
        return isRepeat ? undefined : refuse('PROFILE_ALREADY_SET');
      }
      books.write((db) => db.update(users).set({ name, birthDate }).where(eq(users.id, userId)));
      claimWaitingGifts(books, waiting, { userId, name });
      acceptInvitations(books, { userId, phone });
    },
  });
}

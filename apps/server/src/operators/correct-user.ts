import { formatPhone } from '@voucher/core';
import type { FoundUser } from '@voucher/core/api';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { claimWaitingGifts, loadWaitingGifts, waitingGiftSenders } from '../gifts/waiting';
import { acceptInvitations } from '../merchants/invitations';
import { employees } from '../merchants/tables';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import { phoneLock, type Books } from '../platform/operation';
import { refuse } from '../platform/refused';
import { devices, sessions, users } from '../sign-in/tables';
import { logActionIn } from './action-log';
import { readUser } from './find-users';
import type { Operator } from './guard';

interface Correction {
  name?: string;
  phone?: string;
  reason: string;
}

function signOutEverywhere(books: Books, userId: string): void {
  books.write((db) =>
    db
      .delete(sessions)
      .where(
        inArray(
          sessions.deviceId,
          db.select({ id: devices.id }).from(devices).where(eq(devices.userId, userId)),
        ),
      ),
  );
}

/** Someone who changes their number often starts to sign up with it before they call for help. */
function dropUnfinishedSignUp(books: Books, userId: string): void {
  signOutEverywhere(books, userId);
  books.write((db) =>
    db
      .update(users)
      .set({ phone: `released ${userId}` })
      .where(eq(users.id, userId)),
  );
}

/** The user keeps their jobs, and gains those offered to the new number by other shops. */
function moveJobs(books: Books, userId: string, phone: string): void {
  const isCurrent = and(eq(employees.userId, userId), ne(employees.status, 'Removed'));
  books.write((db) => {
    const theirShops = db.select({ id: employees.merchantId }).from(employees).where(isCurrent);
    return db
      .update(employees)
      .set({ status: 'Removed' })
      .where(
        and(
          eq(employees.phone, phone),
          eq(employees.status, 'Invited'),
          inArray(employees.merchantId, theirShops),
        ),
      );
  });
  books.write((db) => db.update(employees).set({ phone }).where(isCurrent));
  acceptInvitations(books, { userId, phone });
}

export async function correctUser(
  context: Context,
  operator: Operator,
  userId: string,
  correction: Correction,
): Promise<FoundUser> {
  const seen = await readUser(context.db, userId);
  const { name = seen.name, phone = seen.phone, reason } = correction;
  const details = {
    ...(name !== seen.name && { name: `${seen.name} → ${name}` }),
    ...(phone !== seen.phone && { phone: `${formatPhone(seen.phone)} → ${formatPhone(phone)}` }),
  };
  if (!details.name && !details.phone) return seen;

  const wasOvertaken = await context.runner.run({
    lane: 'corrections',
    // Gifts to either number wait, so each sees the user wholly before or wholly after.
    names: [phoneLock(seen.phone), phoneLock(phone)],
    wallets: [userId],
    moreWallets: (reader) => waitingGiftSenders(reader, phone),
    load: (reader) =>
      Promise.all([
        readUser(reader.db, userId),
        reader.db
          .select()
          .from(users)
          .where(and(eq(users.phone, phone), ne(users.id, userId))),
        loadWaitingGifts(reader, phone),
      ]),
    decide(books, [current, [holder], waiting]) {
      if (current.name !== seen.name || current.phone !== seen.phone) return true;
      if (holder?.name) refuse('PHONE_IN_USE');
      if (holder) dropUnfinishedSignUp(books, holder.id);

      books.write((db) => db.update(users).set({ name, phone }).where(eq(users.id, userId)));
      if (details.phone) {
        signOutEverywhere(books, userId);
        moveJobs(books, userId, phone);
        claimWaitingGifts(books, waiting, { userId, name });
      }
      notify(books, userId, {
        type: 'Notice',
        text: {
          ko: `내 정보가 정정됐어요: ${name}, ${formatPhone(phone)}. 요청한 적이 없다면 고객센터에 알려 주세요.`,
          en: `Your details were corrected to ${name}, ${formatPhone(phone)}. If you did not ask for this, tell customer support.`,
        },
      });
      const { operatorId } = operator;
      logActionIn(books, {
        operatorId,
        action: 'correctUser',
        subjectId: userId,
        details: { ...details, reason },
      });
      return false;
    },
  });
  return wasOvertaken
    ? correctUser(context, operator, userId, correction)
    : readUser(context.db, userId);
}

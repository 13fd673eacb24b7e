import { formatWon, type Language } from '@voucher/core';
import { bulkInsert } from '../platform/bulk-write';
import { newId } from '../platform/ids';
import type { Books } from '../platform/operation';
import { queuePushes } from './outbox';
import { notifications } from './tables';

type Row = typeof notifications.$inferInsert;

export interface Message extends Pick<Row, 'type' | 'subject' | 'subjectId'> {
  text: Record<Language, string>;
}

const addNotifications = bulkInsert(
  notifications,
  (insert) =>
    `with added as (${insert} returning id, type, created_at) ${queuePushes('table added')}`,
);

/** An amount as each language writes it. */
export function wonText(amountWon: number): Record<Language, string> {
  return { ko: formatWon(amountWon, 'ko'), en: formatWon(amountWon, 'en') };
}

/** Commits with the operation. A job pushes it afterwards. */
export function notify(books: Books, userId: string, message: Message): void {
  const { type, subject, subjectId, text } = message;
  books.writeBulk(addNotifications, {
    id: newId(),
    userId,
    type,
    bodyKo: text.ko,
    bodyEn: text.en,
    subject,
    subjectId,
    createdAt: books.now,
  });
}

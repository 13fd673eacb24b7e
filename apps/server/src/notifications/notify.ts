import { formatWon, type Language } from '@voucher/core';
import { newId } from '../platform/ids';
import type { Books } from '../platform/operation';
import { notifications } from './tables';

type Row = typeof notifications.$inferInsert;

export interface Message extends Pick<Row, 'type' | 'subject' | 'subjectId'> {
  text: Record<Language, string>;
}

/** An amount as each language writes it. */
export function wonText(amountWon: number): Record<Language, string> {
  return { ko: formatWon(amountWon, 'ko'), en: formatWon(amountWon, 'en') };
}

export function notificationRow(userId: string, { text, ...message }: Message, now: Date): Row {
  return {
    ...message,
    id: newId(),
    userId,
    bodyKo: text.ko,
    bodyEn: text.en,
    pushDueAt: now,
    createdAt: now,
  };
}

/** Commits with the operation. A job pushes it afterwards. */
export function notify(books: Books, userId: string, message: Message): void {
  books.insert(notifications, notificationRow(userId, message, books.now));
}

import { and, eq, sql } from 'drizzle-orm';
import type { Books } from '../platform/operation';
import { employees } from './tables';

/** Call it under the number's lock, which inviting takes too. */
export function acceptInvitations(
  books: Books,
  { userId, phone }: { userId: string; phone: string },
): void {
  const isNewThere = sql`not exists (select from employees post
    where post.merchant_id = employees.merchant_id and post.user_id = ${userId} and post.status = 'Active')`;
  books.write((db) =>
    db
      .update(employees)
      .set({ userId, status: 'Active' })
      .where(and(eq(employees.phone, phone), eq(employees.status, 'Invited'), isNewThere)),
  );
}

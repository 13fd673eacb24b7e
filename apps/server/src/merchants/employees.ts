import { MAX_STAFF } from '@voucher/core';
import type { Employee } from '@voucher/core/api';
import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import type { Queries } from '../platform/database';
import { newId } from '../platform/ids';
import { phoneLock } from '../platform/operation';
import { found, refuse } from '../platform/refused';
import { users } from '../sign-in/tables';
import { merchantLock } from './access';
import type { MerchantRow } from './records';
import { employees } from './tables';

/** A literal, so that the runner's generic plan can use the index on a shop's staff. */
const IS_CURRENT = sql`${employees.status} <> 'Removed'`;

/** Without names: inviting a number must not tell the owner whose it is. */
export async function listEmployees(db: Queries, merchantId: string): Promise<Employee[]> {
  const rows = await db
    .select({ ...getTableColumns(employees), currentPhone: users.phone })
    .from(employees)
    .leftJoin(users, eq(users.id, employees.userId))
    .where(and(eq(employees.merchantId, merchantId), IS_CURRENT))
    .orderBy(employees.role, employees.createdAt, employees.id);
  return rows.map((row) => ({ ...row, phone: row.currentPhone ?? row.phone }));
}

export function invite(
  { runner }: Context,
  { id: merchantId, name }: MerchantRow,
  phone: string,
): Promise<Employee> {
  return runner.run({
    lane: 'merchants',
    names: [merchantLock(merchantId), phoneLock(phone)],
    wallets: [],
    load: ({ db }) =>
      Promise.all([
        listEmployees(db, merchantId),
        db
          .select({ id: users.id })
          .from(users)
          .where(and(eq(users.phone, phone), isNotNull(users.name))),
      ]),
    decide(books, [listed, [user]]) {
      if (listed.some((employee) => employee.phone === phone)) refuse('ALREADY_EMPLOYEE');
      if (listed.filter(({ role }) => role === 'Staff').length >= MAX_STAFF)
        refuse('STAFF_LIMIT', { limit: MAX_STAFF });
      const employee: Employee = {
        id: newId(),
        merchantId,
        userId: user?.id ?? null,
        phone,
        role: 'Staff',
        status: user ? 'Active' : 'Invited',
      };
      books.insert(employees, { ...employee, createdAt: books.now });
      if (user)
        notify(books, user.id, {
          type: 'Notice',
          text: {
            ko: `${name} 직원으로 등록됐어요. 홈에서 가맹점 모드로 전환할 수 있어요.`,
            en: `You are now staff at ${name}. Switch to Merchant Mode on Home.`,
          },
        });
      return employee;
    },
  });
}

export async function removeEmployee(
  { db }: Context,
  merchantId: string,
  id: string,
): Promise<void> {
  const [removed] = await db
    .update(employees)
    .set({ status: 'Removed' })
    .where(
      and(eq(employees.id, id), eq(employees.merchantId, merchantId), eq(employees.role, 'Staff')),
    )
    .returning();
  found(removed);
}

import type { LoggedAction, OperatorAction } from '@voucher/core/api';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';

export const operators = pgTable('operators', {
  id: uuid().primaryKey(),
  username: text().notNull().unique(),
  /** Null once the operator is removed. The row stays, since the action log names it. */
  passwordHash: text(),
  createdAt: instant().notNull(),
});

export const operatorSessions = pgTable('operator_sessions', {
  tokenHash: text().primaryKey(),
  operatorId: uuid()
    .notNull()
    .references(() => operators.id),
  expiresAt: instant().notNull(),
});

export const operatorActions = pgTable(
  'operator_actions',
  {
    id: uuid().primaryKey(),
    operatorId: uuid()
      .notNull()
      .references(() => operators.id),
    action: text().$type<OperatorAction>().notNull(),
    subjectId: uuid(),
    details: jsonb().$type<LoggedAction['details']>().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [index().on(t.createdAt, t.id)],
);

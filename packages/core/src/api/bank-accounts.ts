import { z } from 'zod';
import {
  MAX_ACCOUNT_DIGITS,
  MAX_NICKNAME_LENGTH,
  MIN_ACCOUNT_DIGITS,
  isValidNickname,
  readAccountNumber,
} from '../bank-accounts';
import { isBankCode } from '../banks';
import { id, idParams, instant, pageOf, text } from './fields';
import type { Refusals, Routes } from './route';

export const bankAccountRefusals = {
  ACCOUNT_LIMIT: [422, 'A user can register at most 10 bank accounts.'],
  ACCOUNT_DUPLICATE: [409, 'This account is already registered.'],
  ACCOUNT_UNKNOWN: [422, 'The bank has no account with this number.'],
  ACCOUNT_CLOSED: [422, 'The bank has closed this account.'],
  HOLDER_MISMATCH: [422, "The account is not in the user's name."],
  HOLDER_CHECK_LIMIT: [429, 'Too many accounts were checked. Try again later.'],
  BANK_UNAVAILABLE: [503, 'The bank is not answering. Try again.'],
  ACCOUNT_NOT_FOUND: [404, 'The user has no such bank account.'],
  ACCOUNT_IN_USE: [409, 'A top-up or payout on this account is not finished.'],
} as const satisfies Refusals;

const accountNumber = z
  .string()
  .max(60)
  .transform((typed, context) => {
    const digits = readAccountNumber(typed);
    if (digits) return digits;
    context.addIssue({
      code: 'custom',
      message: `Expected ${MIN_ACCOUNT_DIGITS} to ${MAX_ACCOUNT_DIGITS} digits, with or without hyphens or spaces`,
    });
    return z.NEVER;
  });

const nickname = text(MAX_NICKNAME_LENGTH * 20)
  .refine(isValidNickname, `Expected at most ${MAX_NICKNAME_LENGTH} characters`)
  .transform((typed) => typed.replace(/\s+/g, ' ') || null)
  .nullable()
  .describe('Empty or null for none');

/** How other records name an account. It outlives the account's deletion. */
export const accountLabel = z.object({ id, bankCode: z.string(), maskedNumber: z.string() });
export type AccountLabel = z.infer<typeof accountLabel>;

export const bankAccount = accountLabel.extend({
  userId: id,
  holderName: z.string(),
  nickname: z.string().nullable(),
  verified: z.boolean().describe('False once the bank has reported the account closed'),
  isDefault: z.boolean().describe('The chosen account, or else the oldest verified one'),
  createdAt: instant,
});
export type BankAccount = z.infer<typeof bankAccount>;

export const bankAccountRoutes = {
  'GET /bank-accounts': {
    summary: "The user's bank accounts, oldest first",
    access: 'user',
    reply: pageOf(bankAccount),
  },
  'POST /bank-accounts': {
    summary: 'Registers an account, once the bank confirms that the user holds it',
    access: 'user',
    priority: 'givesWay',
    body: z.object({
      bankCode: z.string().refine(isBankCode, 'Not the three-digit code of a supported bank'),
      accountNumber,
      nickname: nickname.optional(),
    }),
    reply: bankAccount,
  },
  'PATCH /bank-accounts/:id': {
    summary: 'Renames an account, or makes it the default',
    access: 'user',
    params: idParams,
    body: z.object({ nickname: nickname.optional(), isDefault: z.literal(true).optional() }),
    reply: bankAccount,
  },
  'DELETE /bank-accounts/:id': {
    summary: 'Deletes an account that has no unfinished top-up or payout',
    access: 'user',
    params: idParams,
  },
} as const satisfies Routes;

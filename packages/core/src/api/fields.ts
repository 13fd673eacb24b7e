import { z } from 'zod';
import { AUTH_METHODS } from '../confirmation';
import { MAX_AMOUNT_WON } from '../money';
import { MAX_NAME_LENGTH, isValidName, tidyName } from '../names';
import { readPhone, type PhoneProblem } from '../phones';

/** Fields that many routes share. */

export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });
export const instant = z.iso.datetime();
export const day = z.iso.date();
export const month = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM');
export const amountWon = z.int().min(1).max(MAX_AMOUNT_WON);

/** Free text. PostgreSQL can store neither NUL nor half a surrogate pair. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !/[\0\p{Surrogate}]/u.test(value), 'Holds a character that is not text');
}

export const personName = text(MAX_NAME_LENGTH * 4)
  .refine(isValidName, `Expected a name of 1 to ${MAX_NAME_LENGTH} characters`)
  .transform(tidyName);

const PHONE_PROBLEMS: Record<PhoneProblem, string> = {
  notANumber: 'Not a phone number',
  foreign: 'Not a Korean number',
  notMobile: 'Not a mobile number',
  wrongLength: 'Too few or too many digits for a mobile number',
};

export const phone = z
  .string()
  .max(60)
  .transform((typed, context) => {
    const reading = readPhone(typed);
    if (reading.problem === undefined) return reading.phone;
    context.addIssue({ code: 'custom', message: PHONE_PROBLEMS[reading.problem] });
    return z.NEVER;
  });

export const deviceSecret = z
  .string()
  .regex(/^[0-9a-fA-F]{64}$/, 'Expected 64 hex digits')
  .toLowerCase();

export const confirmation = z.object({
  method: z.enum(AUTH_METHODS),
  credential: z.string().min(1).max(128),
  deviceSecret,
});
export type Confirmation = z.infer<typeof confirmation>;

/** What every money call carries. */
export const moneyCall = z.object({
  idempotencyKey: id,
  auth: confirmation,
  expectedAmount: z.int().min(0).optional().describe('The figure that the user was shown'),
});
export type MoneyCall = z.infer<typeof moneyCall>;

export const PAGE_SIZE = 30;
export const pageQuery = z.object({ cursor: text(200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

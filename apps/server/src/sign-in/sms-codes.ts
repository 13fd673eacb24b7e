import { randomInt } from 'node:crypto';
import {
  HOUR_MS,
  SMS_CODE_LENGTH,
  SMS_CODE_LIFE_MS,
  SMS_CODE_TRIES,
  later,
  type Language,
} from '@voucher/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { countAttempt } from '../platform/attempts';
import type { Context } from '../platform/context';
import { newId } from '../platform/ids';
import { sameSecret } from '../platform/keys';
import { refuse, refuseField } from '../platform/refused';
import { smsCodes } from './tables';

const CODES_PER_NUMBER = { max: 10, windowMs: HOUR_MS };
// A carrier puts many phones behind one address.
const CODES_PER_ADDRESS = { max: 100, windowMs: HOUR_MS };

const TEXT: Record<Language, (code: string) => string> = {
  ko: (code) => `시장상품권 인증번호 [${code}] 다른 사람에게 알려주지 마세요.`,
  en: (code) => `Market Voucher code [${code}]. Never tell it to anyone.`,
};

type SmsCode = typeof smsCodes.$inferSelect;

/** Sent straight away and not through an outbox, so that the code is never stored. */
export async function sendSmsCode(
  context: Context,
  phone: string,
  language: Language,
  address: string,
): Promise<void> {
  const { db, keys, clock, config } = context;
  if (config.mode === 'production')
    await countAttempt(context, `codes from ${address}`, CODES_PER_ADDRESS);
  await countAttempt(context, `codes to ${phone}`, CODES_PER_NUMBER);

  const code = String(randomInt(10 ** SMS_CODE_LENGTH)).padStart(SMS_CODE_LENGTH, '0');
  const row = {
    codeHash: keys.fingerprint('smsCode', phone + code),
    language,
    triesLeft: SMS_CODE_TRIES,
    expiresAt: later(clock.now(), SMS_CODE_LIFE_MS),
  };
  await db
    .insert(smsCodes)
    .values({ phone, ...row })
    .onConflictDoUpdate({ target: smsCodes.phone, set: row });

  const outcome = await context.sendSms({ messageId: newId(), phone, text: TEXT[language](code) });
  if (outcome === 'refused') refuseField('phone', 'This number does not take text messages');
  if (outcome === 'unavailable') refuse('UNAVAILABLE');
}

/** The try is taken before the code is compared, so racing guesses cannot share one. */
export async function trySmsCode(
  { db, keys, clock }: Context,
  phone: string,
  code: string,
): Promise<SmsCode> {
  const [row] = await db
    .update(smsCodes)
    .set({ triesLeft: sql`${smsCodes.triesLeft} - 1` })
    .where(
      and(
        eq(smsCodes.phone, phone),
        gt(smsCodes.triesLeft, 0),
        gt(smsCodes.expiresAt, clock.now()),
      ),
    )
    .returning();
  if (!row) refuse('CODE_EXPIRED');
  if (!sameSecret(row.codeHash, keys.fingerprint('smsCode', phone + code)))
    refuse('WRONG_CODE', { triesLeft: row.triesLeft });
  return row;
}

export async function spendSmsCode({ db }: Context, { phone, codeHash }: SmsCode): Promise<void> {
  const { rowCount } = await db
    .delete(smsCodes)
    .where(and(eq(smsCodes.phone, phone), eq(smsCodes.codeHash, codeHash)));
  if (rowCount === 0) refuse('CODE_EXPIRED');
}

import { z } from 'zod';
import { AUTH_METHODS, isValidPattern } from '../confirmation';
import { LANGUAGES } from '../languages';
import { plainText } from '../text';
import { confirmation, day, deviceSecret, id, instant, personName, phone, text } from './fields';
import type { Refusals, Routes } from './route';

export const signInRefusals = {
  WRONG_CODE: [400, 'The SMS code is wrong.'],
  CODE_EXPIRED: [400, 'The SMS code is expired or used up. Ask for a new one.'],
  SIGN_IN_UNFINISHED: [403, 'Finish signing up, or enrol this device, first.'],
  PROFILE_ALREADY_SET: [409, 'Only the operator can change a name or birth date.'],
  PASSWORD_REPEATED: [422, 'The password is one digit repeated.'],
  PASSWORD_CONSECUTIVE: [422, 'The password is a run of consecutive digits.'],
  PASSWORD_IS_BIRTH_DATE: [422, 'The password is the birth date.'],
  WRONG_CREDENTIAL: [403, 'The password, pattern or biometric credential is wrong.'],
  METHOD_UNAVAILABLE: [403, 'That method does not work on this device. Use the password.'],
  AUTH_LOCKED: [423, 'Too many wrong tries. Authentication is locked for 30 minutes.'],
  RESET_MISMATCH: [403, 'The details do not match our records.'],
  RESET_LOCKED: [429, 'Too many tries at resetting the password today.'],
  RESET_LIMIT: [422, 'Spending is limited for 24 hours after a password reset.'],
} as const satisfies Refusals;

const sixDigits = z
  .string()
  .max(40)
  .overwrite((typed) => plainText(typed).replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'Expected six digits');

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

const me = z.object({
  id,
  phone: z.string(),
  name: z.string().nullable(),
  birthDate: day.nullable(),
  createdAt: instant,
  language: z.enum(LANGUAGES),
  step: z
    .enum(['profile', 'password', 'enrolDevice', 'ready'])
    .describe('What this device must do next. At enrolDevice, name and birth date are withheld.'),
  authMethods: z.array(z.enum(AUTH_METHODS)).describe('The methods set up on this device'),
  triesLeft: z.int(),
  lockedUntil: instant.nullable(),
  fdsHold: z.boolean(),
  resetNeedsAccountNumber: z.boolean(),
  resetAllowance: z
    .object({ remaining: z.int(), until: instant })
    .nullable()
    .describe('What can still be paid or gifted in the day after a password reset'),
});
export type Me = z.infer<typeof me>;

export const signInRoutes = {
  'POST /auth/otp/request': {
    summary: 'Sends a sign-in code by SMS',
    access: 'public',
    body: z.object({ phone, language: z.enum(LANGUAGES).default('ko') }),
    reply: z.object({ expiresInSeconds: z.int() }),
  },
  'POST /auth/otp/verify': {
    summary: 'Trades the SMS code for tokens',
    access: 'public',
    body: z.object({ phone, code: sixDigits, deviceSecret: deviceSecret.optional() }),
    reply: tokens,
  },
  'POST /auth/refresh': {
    summary:
      'Rotates the tokens. The old refresh token works until the new one is used, in case this reply is lost.',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(300) }),
    reply: tokens,
  },
  'POST /auth/device': {
    summary: 'Enrols a new device of a known user',
    access: 'device',
    body: z.object({ password: sixDigits, deviceSecret }),
    reply: me,
  },
  'POST /auth/password-reset': {
    summary: 'Replaces a forgotten password, and signs out other devices',
    access: 'device',
    body: z.object({
      code: sixDigits.describe('A new SMS code'),
      name: personName,
      birthDate: day,
      accountNumber: text(60)
        .optional()
        .describe("A linked account's full number, if there is one"),
      password: sixDigits,
      deviceSecret,
    }),
    reply: me,
  },
  'POST /auth/sign-out': { summary: "Ends this device's tokens", access: 'device' },
  'GET /me': { summary: 'The signed-in user', access: 'device', reply: me },
  'PUT /me/profile': {
    summary: 'Saves name and birth date, once, and claims waiting gifts',
    access: 'device',
    body: z.object({ name: personName, birthDate: day }),
    reply: me,
  },
  'PUT /me/language': {
    summary: 'Sets the language of notifications',
    access: 'user',
    body: z.object({ language: z.enum(LANGUAGES) }),
  },
  'PUT /me/password': {
    summary: 'Sets or changes the password. A change signs out other devices.',
    access: 'user',
    body: z.object({ password: sixDigits, deviceSecret, auth: confirmation.optional() }),
    reply: me,
  },
  'PUT /me/pattern': {
    summary: "Sets this device's pattern, or removes it with null",
    access: 'user',
    body: z.object({
      pattern: z
        .string()
        .refine(isValidPattern, 'Expected 4 to 9 different nodes, numbered 1 to 9')
        .nullable(),
      auth: confirmation,
    }),
    reply: me,
  },
  'PUT /me/biometric': {
    summary:
      "Sets the secret that this device's fingerprint or face unlocks, or removes it with null",
    access: 'user',
    body: z.object({ credential: deviceSecret.nullable(), auth: confirmation }),
    reply: me,
  },
} as const satisfies Routes;

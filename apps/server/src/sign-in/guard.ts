import type { Language } from '@voucher/core';
import type { Me } from '@voucher/core/api';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../platform/context';
import type { Lookup } from '../platform/lookups';
import { refuse } from '../platform/refused';
import { bearerToken } from '../platform/serve';
import { readToken } from './tokens';

/** A device with a valid token. Its user may not have finished signing up. */
export interface Caller {
  sessionId: string;
  userId: string;
  deviceId: string;
  phone: string;
  name: string | null;
  birthDate: string | null;
  language: Language;
  hasPassword: boolean;
  secretHash: string | null;
  /** The fraud rules treat the device as new until then. Null until it is first enrolled. */
  newUntil: Date | null;
  passwordVerifier: string | null;
  patternVerifier: string | null;
  biometricVerifier: string | null;
}

export interface User extends Caller {
  name: string;
  birthDate: string;
}

const callers: Lookup<Caller> = {
  name: 'callers',
  text: `select asked as key, caller.* from unnest($1::uuid[]) asked,
           lateral (select s.id "sessionId", u.id "userId", d.id "deviceId", phone, name, birth_date::text "birthDate", language,
                      password_hash is not null "hasPassword", secret_hash "secretHash", new_until "newUntil",
                      password_verifier "passwordVerifier", pattern_verifier "patternVerifier", biometric_verifier "biometricVerifier"
                    from sessions s join devices d on d.id = s.device_id join users u on u.id = d.user_id
                    where s.id = asked limit 1) caller`,
};

export async function loadCaller(
  { find }: Pick<Context, 'find'>,
  sessionId: string,
): Promise<Caller> {
  return (await find(callers, sessionId))[0] ?? refuse('UNAUTHENTICATED');
}

export function stepOf(caller: Caller): Me['step'] {
  if (caller.name === null) return 'profile';
  if (!caller.hasPassword) return 'password';
  return caller.passwordVerifier === null ? 'enrolDevice' : 'ready';
}

/** Every request reads its session, so that signing out takes effect at once on every server. */
export async function deviceGuard(context: Context, request: FastifyRequest): Promise<Caller> {
  return loadCaller(context, readToken(context, 'accessToken', bearerToken(request)).sessionId);
}

export async function userGuard(context: Context, request: FastifyRequest): Promise<User> {
  const caller = await deviceGuard(context, request);
  const step = stepOf(caller);
  if (step === 'profile' || step === 'enrolDevice') refuse('SIGN_IN_UNFINISHED', { step });
  return caller as User;
}

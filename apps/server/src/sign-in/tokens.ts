import { DAY_MS, MINUTE_MS } from '@voucher/core';
import type { Tokens } from '@voucher/core/api';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import type { Context } from '../platform/context';
import type { Keys } from '../platform/keys';
import { refuse } from '../platform/refused';

export const SESSION_LIFE_MS = 180 * DAY_MS;
const LIFE_MS = { accessToken: 15 * MINUTE_MS, refreshToken: SESSION_LIFE_MS };

/** An open app sends the same token every few seconds, and its signature needs checking only once. */
const TOKENS_REMEMBERED = 10_000;

export interface TokenClaims {
  sessionId: string;
  generation: number;
}

type Claims = TokenClaims & { use: keyof Tokens; exp: number };
type Codec = { sign(claims: Claims): string; verify(token: string): Claims };

const codecs = new WeakMap<Keys, Codec>();

function codecFor(keys: Keys): Codec {
  if (!codecs.has(keys)) {
    const key = keys.derive('tokens').export();
    codecs.set(keys, {
      sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
      // Expiry is checked below, against the injected clock.
      verify: createVerifier({
        key,
        algorithms: ['HS256'],
        ignoreExpiration: true,
        cache: TOKENS_REMEMBERED,
      }),
    });
  }
  return codecs.get(keys)!;
}

export function issueTokens(
  { keys, clock }: Context,
  { sessionId, generation }: TokenClaims,
): Tokens {
  const sign = (use: keyof Tokens): string =>
    codecFor(keys).sign({
      sessionId,
      generation,
      use,
      exp: Math.floor((clock.now().getTime() + LIFE_MS[use]) / 1000),
    });
  return { accessToken: sign('accessToken'), refreshToken: sign('refreshToken') };
}

export function readToken({ keys, clock }: Context, use: keyof Tokens, token: string): TokenClaims {
  try {
    const claims = codecFor(keys).verify(token);
    if (claims.use === use && claims.exp * 1000 > clock.now().getTime()) return claims;
  } catch (error) {
    if (!(error instanceof TokenError)) throw error;
  }
  refuse('UNAUTHENTICATED');
}

import type { Refusal } from '@voucher/core';
import type { ParseKeys, TFunction } from 'i18next';
import { isUnknownOutcome } from '@/api/errors';
import { ko } from './ko';

const REFUSAL_KEYS = new Map(
  Object.entries(ko).flatMap(([feature, texts]) =>
    Object.keys('refusals' in texts ? texts.refusals : {}).map(
      (code) => [code, `${feature}.refusals.${code}` as ParseKeys] as const,
    ),
  ),
);

/** What to tell the user about a call's error, or about a refusal from one of core's rules. */
export function errorText(t: TFunction, error: unknown): string {
  if (isUnknownOutcome(error)) return t(`common.errors.${error.reason}`);
  const { code, details } = Object(error) as Refusal;
  // A newer server may know a refusal that this release does not.
  return t(REFUSAL_KEYS.get(code) ?? 'common.errors.unexpected', { replace: details });
}

import type { Refusal, RefusalCode, RefusalDetails } from '@voucher/core';

/** The server said a definite no. Nothing moved, except that a held action stored `record`. */
export class RefusalError extends Error implements Refusal {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;
  readonly record: unknown;

  constructor(code: RefusalCode, details: RefusalDetails = {}, record?: unknown) {
    super(code);
    this.name = 'RefusalError';
    this.code = code;
    this.details = details;
    this.record = record;
  }
}

export type UnknownReason = 'timeout' | 'unreachable' | 'server';

/** No answer came, or a 5xx: the call may have run, so never report it as failed. */
export class UnknownOutcomeError extends Error {
  readonly reason: UnknownReason;

  constructor(reason: UnknownReason) {
    super(reason);
    this.name = 'UnknownOutcomeError';
    this.reason = reason;
  }
}

/** With `code`, whether it is that refusal. */
export function isRefusal(error: unknown, code?: RefusalCode): error is RefusalError {
  return error instanceof RefusalError && (code === undefined || error.code === code);
}

export function isUnknownOutcome(error: unknown): error is UnknownOutcomeError {
  return error instanceof UnknownOutcomeError;
}

import type { Refusal, RefusalCode, RefusalDetails } from '@voucher/core';

/** Carries a refusal out to the caller. Any other error is a bug, and answers 500. */
export class Refused extends Error {
  constructor(
    readonly refusal: Refusal,
    readonly record?: object,
  ) {
    super(refusal.code);
  }
}

export function refuse(code: RefusalCode, details?: RefusalDetails): never {
  throw new Refused({ code, details });
}

export function refuseField(field: string, detail: string): never {
  refuse('INVALID_REQUEST', { field, detail: `${field}: ${detail}` });
}

/** Stops at a rule's objection. */
export function ensure(objection: Refusal | null): void {
  if (objection) throw new Refused(objection);
}

export function found<Row>(row: Row | null | undefined): Row {
  return row ?? refuse('NOT_FOUND');
}

/** A held action is stored, but must not look like a success to any client. */
export function refuseIfHeld<Stored extends { status: string }>(record: Stored): Stored {
  if (record.status === 'Held') throw new Refused({ code: 'UNDER_REVIEW' }, record);
  return record;
}

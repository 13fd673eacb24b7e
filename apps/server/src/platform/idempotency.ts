import type { Refusal } from '@voucher/core';
import type { KeyState } from '@voucher/core/api';
import type { Context } from './context';
import type { Lookup } from './lookups';
import type { Books, Operation, Reader } from './operation';
import { Refused } from './refused';
import { idempotencyKeys } from './tables';

type StoredKey = Pick<typeof idempotencyKeys.$inferSelect, 'fingerprint' | 'recordId' | 'refusal'>;

const storedKeys: Lookup<StoredKey> = {
  name: 'idempotency keys',
  text: `select asked as key, fingerprint, record_id "recordId", refusal
         from unnest($1::text[]) asked,
           lateral (select * from idempotency_keys
                    where user_id = left(asked, 36)::uuid and key = right(asked, 36)::uuid limit 1) stored`,
};

/** The user's wallet lock guards their keys. */
export async function loadKey(
  { find }: Pick<Reader, 'find'>,
  userId: string,
  key: string,
): Promise<StoredKey | undefined> {
  return (await find(storedKeys, userId + key))[0];
}

/** An operation that makes or changes one record, whose id it returns. The user's wallet is locked for it. */
export interface RecordOperation<Loaded, Made extends { id: string }> extends Omit<
  Operation<Loaded, Made>,
  'wallets'
> {
  /** Everything that makes this request this request, apart from its key and its confirmation. */
  request: unknown;
}

export interface KeyedCall {
  userId: string;
  key: string;
  /** Runs unless the call is a repeat. Its refusal is not stored, so the key stays free, but its writes commit. */
  admit?(books: Books): Refusal | null;
}

export interface KeyedResult<Made> {
  id: string;
  /** What `decide` returned; null for a repeat, whose record has to be read as it stands now. */
  made: Made | null;
}

function repeatOf(stored: StoredKey, fingerprint: string): Refusal | KeyedResult<never> {
  if (stored.fingerprint === null) return { code: 'KEY_CLOSED' };
  if (stored.fingerprint !== fingerprint) return { code: 'KEY_REUSED' };
  return stored.refusal ?? { id: stored.recordId!, made: null };
}

/** Runs an operation at most once for its key. The key's result commits with the operation's writes. */
export async function runKeyed<Loaded, Made extends { id: string }>(
  { runner, keys }: Context,
  { userId, key, admit }: KeyedCall,
  operation: RecordOperation<Loaded, Made>,
): Promise<KeyedResult<Made>> {
  const fingerprint = keys.fingerprint(
    'request',
    JSON.stringify([operation.lane, operation.request]),
  );

  const outcome = await runner.run({
    lane: operation.lane,
    names: operation.names,
    wallets: [userId],
    moreWallets: operation.moreWallets,
    load: (reader) => Promise.allSettled([loadKey(reader, userId, key), operation.load(reader)]),
    decide(books, [stored, load]): Refusal | KeyedResult<Made> {
      if (stored.status === 'rejected') throw stored.reason;
      if (stored.value) return repeatOf(stored.value, fingerprint);
      const objection = admit?.(books);
      if (objection) return objection;

      const store = (recordId: string | null, refusal: Refusal | null): void =>
        books.insert(idempotencyKeys, {
          userId,
          key,
          fingerprint,
          recordId,
          refusal,
          createdAt: books.now,
        });
      try {
        if (load.status === 'rejected') throw load.reason;
        const made = books.attempt(() => operation.decide(books, load.value));
        store(made.id, null);
        return { id: made.id, made };
      } catch (error) {
        if (!(error instanceof Refused)) throw error;
        store(null, error.refusal);
        return error.refusal;
      }
    },
  });
  if ('code' in outcome) throw new Refused(outcome);
  return outcome;
}

export function keyStateOf(stored: StoredKey | undefined): KeyState {
  if (!stored) return { state: 'unseen', recordId: null, refusal: null };
  const { recordId, refusal } = stored;
  return { state: recordId ? 'done' : refusal ? 'refused' : 'closed', recordId, refusal };
}

/** Makes sure that a call which has not arrived never runs. */
export function closeKey({ runner }: Context, userId: string, key: string): Promise<KeyState> {
  return runner.run({
    lane: 'keys',
    wallets: [userId],
    load: (reader) => loadKey(reader, userId, key),
    decide(books, stored) {
      const closed = { fingerprint: null, recordId: null, refusal: null };
      if (!stored) books.insert(idempotencyKeys, { ...closed, userId, key, createdAt: books.now });
      return keyStateOf(stored ?? closed);
    },
  });
}

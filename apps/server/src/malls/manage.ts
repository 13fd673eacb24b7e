import { randomBytes } from 'node:crypto';
import type { IssuedKey, OperatorAction, ParsedInput } from '@voucher/core/api';
import { eq } from 'drizzle-orm';
import { merchantLock } from '../merchants/access';
import { merchants } from '../merchants/tables';
import { logActionIn } from '../operators/action-log';
import { loadShop } from '../payments/payee';
import type { Context } from '../platform/context';
import type { Books } from '../platform/operation';
import { found, refuse } from '../platform/refused';
import { mallKeyFingerprint } from './guard';
import { listMalls } from './records';
import { malls } from './tables';

/** What an operator does to a mall. */

interface Target {
  operatorId: string;
  id: string;
}

const KEY_BYTES = 32;

function newKey({ keys }: Context): { key: string; keyFingerprint: string } {
  const key = `mall_${randomBytes(KEY_BYTES).toString('hex')}`;
  return { key, keyFingerprint: mallKeyFingerprint(keys, key) };
}

/** Over plain HTTP, anyone on the way could put another request's id into the page. */
function ensureSecure({ config }: Context, mallUrl: string): void {
  if (config.mode === 'production' && !mallUrl.startsWith('https://')) refuse('MALL_URL_INSECURE');
}

function setAddress(books: Books, id: string, mallUrl: string | null): void {
  const change = { mallUrl, online: mallUrl !== null };
  books.write((db) => db.update(merchants).set(change).where(eq(merchants.id, id)));
}

export async function addMall(
  context: Context,
  operatorId: string,
  { merchantCode, mallUrl }: ParsedInput<'POST /operator/malls'>['body'],
): Promise<IssuedKey> {
  ensureSecure(context, mallUrl);
  const { id, name, status } = await loadShop(context, { merchantCode });
  if (status !== 'Approved') refuse('MERCHANT_UNAVAILABLE');
  const { key, keyFingerprint } = newKey(context);

  await context.runner.run({
    lane: 'malls',
    names: [merchantLock(id)],
    wallets: [],
    load: ({ db }) => listMalls(db, eq(malls.id, id)),
    decide(books, { items }) {
      if (items.length > 0) refuse('MALL_EXISTS');
      books.insert(malls, { id, keyFingerprint, keyIssuedAt: books.now, createdAt: books.now });
      setAddress(books, id, mallUrl);
      const details = { merchant: name, note: mallUrl };
      logActionIn(books, { operatorId, action: 'saveMall', subjectId: id, details });
    },
  });
  return { id, name, key };
}

/** Gives the mall's name. */
function changeMall(
  { runner }: Context,
  { operatorId, id }: Target,
  { action, ...details }: { action: OperatorAction; note?: string },
  change: (books: Books) => void,
): Promise<string> {
  return runner.run({
    lane: 'malls',
    names: [merchantLock(id)],
    wallets: [],
    load: async ({ db }) => found((await listMalls(db, eq(malls.id, id))).items[0]),
    decide(books, { name }) {
      change(books);
      const deed = { operatorId, action, subjectId: id };
      logActionIn(books, { ...deed, details: { merchant: name, ...details } });
      return name;
    },
  });
}

export async function moveMall(context: Context, target: Target, mallUrl: string): Promise<void> {
  ensureSecure(context, mallUrl);
  await changeMall(context, target, { action: 'saveMall', note: mallUrl }, (books) =>
    setAddress(books, target.id, mallUrl),
  );
}

export async function replaceMallKey(context: Context, target: Target): Promise<IssuedKey> {
  const { id } = target;
  const { key, keyFingerprint } = newKey(context);
  const name = await changeMall(context, target, { action: 'replaceMallKey' }, (books) =>
    books.write((db) =>
      db.update(malls).set({ keyFingerprint, keyIssuedAt: books.now }).where(eq(malls.id, id)),
    ),
  );
  return { id, name, key };
}

export async function removeMall(context: Context, target: Target): Promise<void> {
  await changeMall(context, target, { action: 'removeMall' }, (books) => {
    books.write((db) => db.delete(malls).where(eq(malls.id, target.id)));
    setAddress(books, target.id, null);
  });
}

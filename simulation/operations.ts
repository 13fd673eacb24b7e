import assert from 'node:assert/strict';
import type { Outcome } from '@voucher/sandbox/client/index';
import type { Random } from './random';
import type { Resident, Town } from './town';

const RECENT = 3;

export interface Turn {
  town: Town;
  resident: Resident;
  random: Random;
}

/** Gives the id of the record that it made or changed, or nothing if it was refused or had no target. */
type Operation = (turn: Turn) => Promise<string | undefined>;

function recordIdOf({ status, body, problem }: Outcome<{ id: string }>): string | undefined {
  assert(
    status < 500 && ![400, 401, 404].includes(status),
    `Unexpected ${JSON.stringify(problem)}`,
  );
  return (body ?? (problem.record as { id: string } | undefined))?.id;
}

/** Sometimes sends a request twice at once and then once more. All must name the same record. */
async function sendCopies(
  random: Random,
  send: () => Promise<Outcome<{ id: string }>>,
): Promise<string | undefined> {
  if (!random.chance(0.2)) return recordIdOf(await send());
  const ids = [...(await Promise.all([send(), send()])), await send()].map(recordIdOf);
  // A refusal that leaves the key free may be followed by a success, but never the other way.
  for (const id of ids) assert(!id || id === ids.at(-1), `One key was answered with ${ids.join()}`);
  return ids.at(-1);
}

function recent(random: Random, records: Map<string, unknown>): string | undefined {
  return random.pick([...records.keys()].slice(-RECENT));
}

const topUp: Operation = async ({ resident: { user, account, topUps }, random }) => {
  const faceAmount = 10_000 * random.between(1, random.chance(0.1) ? 50 : 4);
  const body = { ...user.money(), accountId: account.id, faceAmount };
  const id = await sendCopies(random, () => user.send('POST /top-ups', { body }));
  if (id) topUps.set(id, faceAmount);
  return id;
};

const pay: Operation = async ({ town, resident: { user, payments }, random }) => {
  const shop = random.pick(town.shops);
  const amount = random.between(1, 20_000);
  const body = { ...user.money(), merchantCode: shop.merchantCode, price: amount };
  const id = await sendCopies(random, () => user.send('POST /payments', { body }));
  if (id) payments.set(id, { amount, shop });
  return id;
};

const gift: Operation = async ({ town, resident: { user, gifts }, random }) => {
  const to = random.chance(0.6) ? random.pick(town.residents) : undefined;
  const amount = random.between(1, 12_000);
  const body = {
    ...user.money(),
    amount,
    recipientName: to && random.chance(0.85) ? to.user.name : '성춘향',
    recipientPhone: to?.user.phone ?? town.unregisteredPhone,
  };
  const id = await sendCopies(random, () => user.send('POST /gifts', { body }));
  if (id) gifts.set(id, { amount, to });
  return id;
};

function payBack(kind: 'cancel' | 'refund'): Operation {
  return async ({ resident: { user, topUps, payBacks }, random }) => {
    const id = recent(random, topUps);
    if (!id) return undefined;
    // Two keys race, as when the user asks on two phones.
    const replies = await Promise.all(
      [user.money(), user.money()].map((body) =>
        sendCopies(random, () => user.send(`POST /top-ups/:id/${kind}`, { params: { id }, body })),
      ),
    );
    const accepted = replies.filter((reply) => reply !== undefined);
    payBacks.push(...accepted);
    return accepted[0];
  };
}

const takeBack: Operation = async ({ resident: { user, gifts }, random }) => {
  const [id, body] = [recent(random, gifts), user.money()];
  return (
    id && sendCopies(random, () => user.send('POST /gifts/:id/take-back', { params: { id }, body }))
  );
};

const cancelPayment: Operation = async ({ resident: { payments }, random }) => {
  const id = recent(random, payments);
  if (!id) return undefined;
  const { owner } = payments.get(id)!.shop;
  const body = owner.money();
  return sendCopies(random, () => owner.send('POST /sales/:id/cancel', { params: { id }, body }));
};

function review(decision: 'release' | 'reject'): Operation {
  return async ({ town: { operator }, random }) => {
    const hold = random.pick((await operator.call('GET /operator/holds', { query: {} })).items);
    if (!hold) return undefined;
    const input = { params: { id: hold.id }, body: {} };
    return recordIdOf(await operator.send(`POST /operator/holds/:id/${decision}`, input));
  };
}

const settle: Operation = async ({ town: { operator } }) =>
  (await operator.call('POST /operator/settlement-runs')).paymentCount ? 'settled' : undefined;

export const OPERATIONS = {
  topUp: { weight: 5, run: topUp },
  pay: { weight: 9, run: pay },
  gift: { weight: 4, run: gift },
  cancel: { weight: 2, run: payBack('cancel') },
  refund: { weight: 3, run: payBack('refund') },
  takeBack: { weight: 2, run: takeBack },
  cancelPayment: { weight: 2, run: cancelPayment },
  release: { weight: 1, run: review('release') },
  reject: { weight: 1, run: review('reject') },
  settle: { weight: 1, run: settle },
};

import type { Stage } from './stage';
import type { Resident, Town } from './town';

/** The model shares no code with the server: it adds up what was asked, by each record's final status. */

/** The default discount is 10%, and the default settlement fee is 0. */
const priceOf = (face: number): number => Math.floor((face * 9 + 5) / 10);

interface Model {
  wallets: Map<string, number>;
  banks: Map<string, number>;
  problems: string[];
}

function add(totals: Map<string, number>, userId: string, amount: number): void {
  totals.set(userId, (totals.get(userId) ?? 0) + amount);
}

async function countTopUps(model: Model, { user, topUps, payBacks }: Resident): Promise<void> {
  for (const [id, face] of topUps) {
    const { status, payouts } = await user.call('GET /top-ups/:id', { params: { id } });
    if (status === 'Failed') continue;
    if (['Pending', 'Held'].includes(status)) model.problems.push(`Top-up ${id} stays ${status}`);
    const accepted = payBacks.filter((topUpId) => topUpId === id).length;
    if (payouts.length !== accepted)
      model.problems.push(`Top-up ${id} has ${payouts.length} payouts for ${accepted} requests`);
    const givenUp = payouts.reduce((sum, payout) => sum + payout.faceAmount, 0);
    if (givenUp > face || (status === 'Cancelled' && givenUp !== face))
      model.problems.push(`Top-up ${id} of ${face} is ${status}, and paid back ${givenUp}`);
    add(model.wallets, user.id, face - givenUp);
    add(model.banks, user.id, priceOf(givenUp) - priceOf(face));
  }
}

async function countPayments(model: Model, { user, payments }: Resident): Promise<void> {
  for (const [id, { amount, shop }] of payments) {
    const { status } = await user.call('GET /payments/:id', { params: { id } });
    if (status === 'Held') model.problems.push(`Payment ${id} stays ${status}`);
    if (status !== 'Approved') continue;
    add(model.wallets, user.id, -amount);
    add(model.banks, shop.owner.id, amount);
  }
}

async function countGifts(model: Model, { user, gifts }: Resident): Promise<void> {
  for (const [id, { amount, to }] of gifts) {
    const { status } = await user.call('GET /gifts/:id', { params: { id } });
    if (status === 'Claimed' && to) {
      add(model.wallets, user.id, -amount);
      add(model.wallets, to.user.id, amount);
    } else if (status !== 'Returned') model.problems.push(`Gift ${id} stays ${status}`);
  }
}

/** Where the wallets and the bank differ from the model, for a town that has wound down. */
export async function modelProblems({ client }: Stage, { residents }: Town): Promise<string[]> {
  const model: Model = { wallets: new Map(), banks: new Map(), problems: [] };
  for (const count of [countTopUps, countPayments, countGifts])
    await Promise.all(residents.map((resident) => count(model, resident)));

  for (const { user, account, openingBankBalance } of residents) {
    const actual = {
      wallets: (await user.wallet()).balance,
      banks: (await client.bankBalance(account)) - openingBankBalance,
    };
    for (const place of ['wallets', 'banks'] as const) {
      const expected = model[place].get(user.id) ?? 0;
      if (actual[place] !== expected || (place === 'wallets' && expected < 0))
        model.problems.push(`${place}: ${user.id} has ${actual[place]}, the model has ${expected}`);
    }
  }
  return model.problems;
}

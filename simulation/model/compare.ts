import { readHistory } from '../history';
import type { Scheme } from '../scheme';
import type { Stage } from '../stage';
import type { Town } from '../town';
import { countCompanyGifts, countGifts } from './gifts';
import { countPayments, countSettlements } from './payments';
import type { Tally } from './tally';
import { countTopUps } from './top-ups';

/**
 * Where the wallets, the bank and the company's budget differ from the model, for a town that has
 * wound down. The model adds up what was asked, by each record's final status.
 */
export async function modelProblems(
  { client }: Stage,
  scheme: Scheme,
  town: Town,
): Promise<string[]> {
  const tally: Tally = { scheme, town, wallets: new Map(), banks: new Map(), problems: [] };
  const sales = await Promise.all(
    town.residents.map(async (resident) => {
      const history = await readHistory(resident.user);
      countTopUps(tally, resident, history);
      countGifts(tally, resident, history);
      return countPayments(tally, resident, history);
    }),
  );
  for (const shop of town.shops) countSettlements(tally, shop, sales.flat());
  await countCompanyGifts(tally);

  for (const { user, account, openingBankBalance } of [...town.residents, ...town.newcomers]) {
    const actual = {
      wallets: (await user.wallet()).balance,
      banks: (await client.bankBalance(account)) - openingBankBalance,
    };
    for (const place of ['wallets', 'banks'] as const) {
      const expected = tally[place].get(user.id) ?? 0;
      if (actual[place] !== expected || (place === 'wallets' && expected < 0))
        tally.problems.push(`${place}: ${user.id} has ${actual[place]}, the model has ${expected}`);
    }
  }
  return tally.problems;
}

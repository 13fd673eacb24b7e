import type { HistoryItem } from '@voucher/core/api';
import { RIGHT_NAME, type AskedGift, type Resident } from '../town';
import { add, withStatus, type Tally } from './tally';

/** Credits a gift's recipient if the status says so and may say so. Gives what the sender lost. */
function countGift(
  { town, wallets, problems }: Tally,
  label: string,
  { name, phone, amount, isTakenBack }: AskedGift & { isTakenBack?: boolean },
  status: string,
): number {
  const isHolder = ({ user }: Resident): boolean => user.phone === phone && name === RIGHT_NAME;
  const [resident, newcomer] = [town.residents.find(isHolder), town.newcomers.find(isHolder)];
  const recipient = isTakenBack ? undefined : (resident ?? newcomer);
  if (status === 'claimed' && recipient) {
    add(wallets, recipient.user.id, amount);
    return amount;
  }
  // A newcomer may have come too late, but a resident is always there.
  if (status !== 'returned' || resident) problems.push(`${label} should not be ${status}`);
  return 0;
}

export function countGifts(tally: Tally, { user, gifts }: Resident, history: HistoryItem[]): void {
  const listed = history.filter(({ kind }) => kind === 'giftSent');
  for (const { id, status, ...gift } of withStatus(tally, gifts, listed))
    add(tally.wallets, user.id, -countGift(tally, `Gift ${id}`, gift, status.toLowerCase()));
}

export async function countCompanyGifts(tally: Tally): Promise<void> {
  const { operator } = tally.scheme;
  const { company } = tally.town;
  const claims = new Map<string, number>();
  let expected = company.bought;
  for (const [id, { occasion, gifts }] of company.lists) {
    const input = { params: { id }, query: {} };
    const { items } = await operator.call('GET /operator/gift-lists/:id/rows', input);
    gifts.forEach((gift, index) => {
      const { group } = items[index]!;
      if (group === 'alreadyGifted') return;
      if (group === 'claimed') add(claims, `${gift.phone} for ${occasion}`, 1);
      expected -= countGift(tally, `Gift ${index + 1} of list ${id}`, gift, group);
    });
  }
  for (const [claim, times] of claims)
    if (times > 1) tally.problems.push(`The company gifted ${claim} ${times} times`);

  const params = { id: company.id };
  const { budget } = await operator.call('GET /operator/companies/:id', { params });
  if (budget !== expected || expected < 0)
    tally.problems.push(`Company ${company.id} has ${budget}, the model has ${expected}`);
}

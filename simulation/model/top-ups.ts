import type { Resident } from '../town';
import { cashFor } from './arithmetic';
import { add, type Tally } from './tally';

export async function countTopUps(
  { wallets, banks, problems }: Tally,
  { user, topUps, payBacks }: Resident,
): Promise<void> {
  for (const [id, { face, discountBps }] of topUps) {
    const { status, payouts } = await user.call('GET /top-ups/:id', { params: { id } });
    if (status === 'Failed') continue;
    if (['Pending', 'Held'].includes(status)) problems.push(`Top-up ${id} stays ${status}`);
    const accepted = payBacks.filter((topUpId) => topUpId === id).length;
    if (payouts.length !== accepted)
      problems.push(`Top-up ${id} has ${payouts.length} payouts for ${accepted} requests`);
    const givenUp = payouts.reduce((sum, payout) => sum + payout.faceAmount, 0);
    if (givenUp > face || (status === 'Cancelled' && givenUp !== face))
      problems.push(`Top-up ${id} of ${face} is ${status}, and paid back ${givenUp}`);
    add(wallets, user.id, face - givenUp);
    add(banks, user.id, cashFor(givenUp, discountBps) - cashFor(face, discountBps));
  }
}

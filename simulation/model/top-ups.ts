import type { HistoryItem } from '@voucher/core/api';
import type { Resident } from '../town';
import { cashFor } from './arithmetic';
import { add, withStatus, type Tally } from './tally';

export function countTopUps(tally: Tally, resident: Resident, history: HistoryItem[]): void {
  const { wallets, banks, problems } = tally;
  const { user, topUps, payBacks } = resident;
  const listed = history.filter(({ kind }) => kind === 'topUp');
  for (const { id, status, face, discountBps } of withStatus(tally, topUps, listed)) {
    if (status === 'Failed') continue;
    if (['Pending', 'Held'].includes(status)) problems.push(`Top-up ${id} stays ${status}`);
    const payouts = history.filter(({ type, recordId }) => type === 'Refund' && recordId === id);
    const accepted = payBacks.filter((topUpId) => topUpId === id).length;
    if (payouts.length !== accepted)
      problems.push(`Top-up ${id} has ${payouts.length} payouts for ${accepted} requests`);
    const givenUp = payouts.reduce((sum, payout) => sum + payout.amount, 0);
    if (givenUp > face || (status === 'Cancelled' && givenUp !== face))
      problems.push(`Top-up ${id} of ${face} is ${status}, and paid back ${givenUp}`);
    add(wallets, user.id, face - givenUp);
    add(banks, user.id, cashFor(givenUp, discountBps) - cashFor(face, discountBps));
  }
}

import type { HistoryItem } from '@voucher/core/api';

/**
 * What a row did to the balance.
 * - `void`: nothing moved, or it all came back.
 * - `unsigned`: undecided, or a cancel, whose top-up's row already reads as void.
 */
export type Movement = 'in' | 'out' | 'void' | 'unsigned';

export function movementOf({ kind, status }: Pick<HistoryItem, 'kind' | 'status'>): Movement {
  if (kind === 'refund') return 'out';
  if (kind === 'cancel') return 'unsigned';
  switch (status) {
    case 'Failed':
    case 'Declined':
    case 'Cancelled':
    case 'Returned':
      return 'void';
    case 'Pending':
    case 'Held':
    case 'Expired':
      return 'unsigned';
    default:
      return kind === 'topUp' || kind === 'giftReceived' ? 'in' : 'out';
  }
}

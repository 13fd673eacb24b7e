import { GIFT_LIFE_MS, deliveryOf, later, type Draw, type ReturnReason } from '@voucher/core';
import {
  leg,
  openLot,
  post,
  releaseReserved,
  reserve,
  returnToLots,
  takeFromLots,
  type Leg,
} from '../ledger/post';
import { bulkWrite } from '../platform/bulk-write';
import type { Books } from '../platform/operation';
import { alertAbout } from './alerts';
import type { Holder, Holders } from './holders';
import { giftTexts, gifts, type GiftRow } from './tables';

/**
 * A gift's life, for a user's and a company's alike. Its money is reserved first, and from there it
 * is claimed or returned. Each step needs the lock on the recipient's number, and the wallets of
 * the sender and of the number's holder.
 */

/** A gift whose money is reserved. A company's has no draws, since a budget has no lots. */
export interface ReservedGift {
  gift: GiftRow;
  draws: Draw[];
}

type Order = Pick<GiftRow, 'id' | 'recipientName' | 'recipientPhone' | 'amount' | 'message'>;
type Sender = Pick<GiftRow, 'senderId' | 'companyId' | 'senderName' | 'deviceId'>;
type Progress = Pick<
  GiftRow,
  'id' | 'status' | 'recipientUserId' | 'returnReason' | 'expiresAt' | 'claimedAt' | 'returnedAt'
>;

const saveProgress = bulkWrite<Progress>(
  'save gift progress',
  {
    id: 'uuid',
    status: 'text',
    recipientUserId: 'uuid',
    returnReason: 'text',
    expiresAt: 'timestamptz',
    claimedAt: 'timestamptz',
    returnedAt: 'timestamptz',
  },
  (
    given,
  ) => `update gifts set status = given.status, recipient_user_id = "recipientUserId", return_reason = "returnReason",
       expires_at = "expiresAt", claimed_at = "claimedAt", returned_at = "returnedAt"
     from ${given} where gifts.id = given.id`,
);

function advance(books: Books, gift: GiftRow, change: Partial<Progress>): GiftRow {
  if (gift.status !== 'Held' && gift.status !== 'Sent')
    throw new Error(`A ${gift.status} gift cannot become ${change.status}.`);
  const advanced = { ...gift, ...change };
  books.writeBulk(saveProgress, advanced);
  alertAbout(books, advanced);
  return advanced;
}

function outOfReserve({ gift, draws }: ReservedGift): Leg[] {
  return gift.senderId
    ? releaseReserved(gift.senderId, draws)
    : [leg('reserved', gift.companyId, -gift.amount)];
}

/** Stores a gift as Held, which it stays unless it is then delivered. */
export function reserveGift(
  books: Books,
  sender: Sender,
  order: Order,
  draws: Draw[],
): ReservedGift {
  const { id, recipientName, recipientPhone, amount, message } = order;
  const { senderId, companyId } = sender;
  const gift: GiftRow = {
    ...sender,
    id,
    recipientName,
    recipientPhone,
    amount,
    message,
    recipientUserId: null,
    status: 'Held',
    returnReason: null,
    dismissed: false,
    createdAt: books.now,
    expiresAt: later(books.now, GIFT_LIFE_MS),
    claimedAt: null,
    returnedAt: null,
  };
  books.insert(gifts, gift);
  const legs = senderId
    ? [...takeFromLots(senderId, draws), ...reserve(senderId, draws)]
    : [leg('company', companyId, -amount), leg('reserved', companyId, amount)];
  post(books, id, 'sendGift', legs);
  return { gift, draws };
}

export function returnGift(
  books: Books,
  reserved: ReservedGift,
  returnReason: ReturnReason,
): GiftRow {
  const { gift, draws } = reserved;
  const back = gift.senderId
    ? returnToLots(gift.senderId, draws)
    : [leg('company', gift.companyId, gift.amount)];
  post(books, gift.id, 'returnGift', [...outOfReserve(reserved), ...back]);
  return advance(books, gift, { status: 'Returned', returnReason, returnedAt: books.now });
}

/** Claims it for the number's holder, returns it for a wrong name, or leaves it to wait for a sign-up. */
export function deliverGift(
  books: Books,
  reserved: ReservedGift,
  holder: Holder | undefined,
): GiftRow {
  const { gift } = reserved;
  switch (deliveryOf(gift.recipientName, holder?.name ?? null)) {
    case 'Sent':
      books.insert(giftTexts, { giftId: gift.id, dueAt: books.now });
      // Time spent under review is not taken from the recipient's 30 days.
      return advance(books, gift, { status: 'Sent', expiresAt: later(books.now, GIFT_LIFE_MS) });
    case 'Returned':
      return returnGift(books, reserved, 'nameMismatch');
    case 'Claimed': {
      const { userId } = holder!;
      post(books, gift.id, 'claimGift', [
        ...outOfReserve(reserved),
        openLot(userId, { id: gift.id, kind: 'gift', face: gift.amount }),
      ]);
      return advance(books, gift, {
        status: 'Claimed',
        recipientUserId: userId,
        claimedAt: books.now,
      });
    }
  }
}

/** The caller has checked the company's budget. */
export function sendCompanyGift(
  books: Books,
  company: { id: string; name: string },
  order: Order,
  holders: Holders,
): GiftRow {
  const sender = {
    senderId: null,
    companyId: company.id,
    senderName: company.name,
    deviceId: null,
  };
  return deliverGift(
    books,
    reserveGift(books, sender, order, []),
    holders.get(order.recipientPhone),
  );
}

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cardNetwork } from '@voucher/sandbox/card-terminal/network';
import type { Caller } from '@voucher/sandbox/client/index';
import type { Swipe } from '../town';
import { choosePurchase } from './payments';
import { recent, type Operation, type Turn } from './turn';

function networkOf({ stage: { sandbox, client } }: Turn): Caller {
  return cardNetwork({ context: sandbox.context, transport: client.transport });
}

/** Gives the payment's id if it is approved. */
async function authorize(turn: Turn, body: Swipe['message']): Promise<string | undefined> {
  const answer = await networkOf(turn).call('POST /card-network/authorize', { body });
  return answer.outcome === 'approved' ? answer.paymentId : undefined;
}

async function reverse(turn: Turn, { transactionId }: Swipe['message']): Promise<boolean> {
  const body = { transactionId };
  const { outcome } = await networkOf(turn).call('POST /card-network/reverse', { body });
  return outcome === 'reversed';
}

function chooseSwipe(turn: Turn): Swipe {
  const { price, ...payment } = choosePurchase(turn);
  const { cardNumber } = turn.resident;
  const { merchantCode } = payment.shop;
  return { payment, message: { transactionId: randomUUID(), cardNumber, merchantCode, price } };
}

export const payByCard: Operation = async (turn) => {
  const swipe = chooseSwipe(turn);
  const copies = Array.from({ length: turn.random.chance(0.2) ? 3 : 1 }, () => swipe.message);
  const ids = await Promise.all(copies.map((message) => authorize(turn, message)));
  assert(new Set(ids).size === 1, `One card message was answered with ${ids.join()}`);
  const [id] = ids;
  if (!id) return undefined;
  turn.resident.payments.set(id, swipe.payment);
  turn.resident.swipes.set(id, swipe);
  return id;
};

export const reverseCard: Operation = async (turn) => {
  const id = recent(turn.random, turn.resident.swipes);
  if (!id) return undefined;
  const { message, payment } = turn.resident.swipes.get(id)!;
  const answers = await Promise.all([reverse(turn, message), reverse(turn, message)]);
  if (!answers.includes(true)) return undefined;
  payment.isCancelled = true;
  assert(!(await authorize(turn, message)), `Reversed payment ${id} was approved again`);
  return id;
};

/** A terminal gives up, and its reversal races the payment. Whichever wins, nothing is paid. */
export const abandonCard: Operation = async (turn) => {
  const { message, payment } = chooseSwipe(turn);
  const [id, isReversed] = await Promise.all([authorize(turn, message), reverse(turn, message)]);
  assert(isReversed, 'A reversal that raced its payment was too late');
  if (id) turn.resident.payments.set(id, { ...payment, isCancelled: true });
  return message.transactionId;
};

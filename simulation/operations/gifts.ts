import { randomUUID } from 'node:crypto';
import { newPhone } from '@voucher/sandbox/client/index';
import { RIGHT_NAME, moveIn, type AskedGift } from '../town';
import { recent, recordIdOf, sendCopies, type Operation, type Turn } from './turn';

const OCCASIONS = ['설', '추석', '창립일'];

function chooseGift({ town, random }: Turn): AskedGift {
  return {
    phone: random.chance(0.6) ? random.pick(town.residents).user.phone : town.awaitedPhone,
    name: random.chance(0.85) ? RIGHT_NAME : '성춘향',
    amount: random.between(1, 12_000),
  };
}

export const gift: Operation = async (turn) => {
  const { user, gifts } = turn.resident;
  const asked = chooseGift(turn);
  const { name: recipientName, phone: recipientPhone, amount } = asked;
  const body = { ...user.money(), recipientName, recipientPhone, amount };
  const id = await sendCopies(turn.random, () => user.send('POST /gifts', { body }));
  if (id) gifts.set(id, asked);
  return id;
};

export const takeBack: Operation = async ({ resident: { user, gifts }, random }) => {
  const id = recent(random, gifts);
  if (!id) return undefined;
  const input = { params: { id }, body: user.money() };
  const taken = await sendCopies(random, () => user.send('POST /gifts/:id/take-back', input));
  if (taken) gifts.get(id)!.isTakenBack = true;
  return taken;
};

/** Races the gifts that are being sent to the number, and taken back from it. */
export const signUp: Operation = async ({ stage, town }) => {
  if (town.isAwaitedSigningUp) return undefined;
  town.isAwaitedSigningUp = true;
  const newcomer = await moveIn(stage, town.awaitedPhone);
  town.newcomers.push(newcomer);
  Object.assign(town, { awaitedPhone: newPhone(), isAwaitedSigningUp: false });
  return newcomer.user.id;
};

export const buyBudget: Operation = async ({ scheme: { operator }, town: { company }, random }) => {
  const body = { idempotencyKey: randomUUID(), amount: random.between(1, 30_000) };
  const id = await sendCopies(random, () =>
    operator.send('POST /operator/companies/:id/budget', { params: { id: company.id }, body }),
  );
  if (id) company.bought += body.amount;
  return id;
};

export const sendGiftList: Operation = async (turn) => {
  const { scheme, town, random } = turn;
  const chosen = Array.from({ length: random.between(1, 4) }, () => chooseGift(turn));
  const gifts = [...new Map(chosen.map((each) => [each.phone, each])).values()];
  const rows = gifts.map(({ name, phone, amount }) => [name, phone, amount].join());
  const form = new FormData();
  form.append('file', new Blob([['이름,휴대폰 번호,금액', ...rows].join('\n')]), 'list.csv');

  const occasion = random.pick(OCCASIONS);
  const { id, amount } = await scheme.operator.call('POST /operator/companies/:id/gift-lists', {
    params: { id: town.company.id },
    query: { occasion },
    form,
  });
  const input = { params: { id }, body: { expectedAmount: amount } };
  // Two operators confirm at once.
  const replies = await Promise.all(
    [input, input].map((each) =>
      scheme.operator.send('POST /operator/gift-lists/:id/confirm', each),
    ),
  );
  if (!replies.map(recordIdOf).includes(id)) return undefined;
  town.company.lists.set(id, { occasion, gifts });
  return id;
};

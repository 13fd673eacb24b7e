import { recent, sendCopies, type Operation } from './turn';

export const topUp: Operation = async ({ scheme, resident: { user, account, topUps }, random }) => {
  const face = 10_000 * random.between(1, random.chance(0.1) ? 50 : 4);
  const body = { ...user.money(), accountId: account.id, faceAmount: face };
  const id = await sendCopies(random, () => user.send('POST /top-ups', { body }));
  if (id) topUps.set(id, { face, discountBps: scheme.rates.discountBps });
  return id;
};

export function payBack(kind: 'cancel' | 'refund'): Operation {
  return async ({ resident: { user, topUps, payBacks }, random }) => {
    // The oldest top-ups are spent first, so a refund is seldom open on the newest.
    const id = kind === 'cancel' ? recent(random, topUps) : random.pick([...topUps.keys()]);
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

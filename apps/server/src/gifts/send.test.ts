import { formatPhone } from '@voucher/core';
import { describe, expect, test } from 'vitest';
import { newPhone, useWorld } from '../testing/harness';

const world = await useWorld();

async function senderWith(faceAmount) {
  const sender = await world.signUp({ name: '김영희' });
  await sender.topUp(faceAmount);
  return sender;
}
const stranger = () => ({ name: '박철수', phone: newPhone() });
const balanceOf = async (user) => (await user.wallet()).balance;
const sentBy = async (user) => (await user.call('GET /gifts', { query: {} })).items;

describe('a gift to a registered number', () => {
  test('is spent at once by someone with no account and no top-up', async () => {
    const [sender, friend, shop] = [
      await senderWith(50_000),
      await world.signUp(),
      await world.addShop(),
    ];
    const gift = await sender.gift(friend, 20_000, '고맙습니다');

    expect(gift).toMatchObject({
      status: 'Claimed',
      recipientUserId: friend.id,
      message: '고맙습니다',
    });
    expect(await friend.pay(shop, 15_000)).toMatchObject({ status: 'Approved', fromGifts: 15_000 });
    expect(await friend.wallet()).toMatchObject({ balance: 5000, giftReceivedUnspent: 5000 });
    expect(await balanceOf(sender)).toBe(30_000);

    const params = { id: gift.id };
    expect(await friend.call('GET /gifts/:id', { params })).toMatchObject({
      direction: 'received',
      senderName: '김영희',
      unspent: 5000,
    });
    expect(await sender.call('GET /gifts/:id', { params })).toMatchObject({
      direction: 'sent',
      unspent: null,
    });
    expect((await shop.owner.send('GET /gifts/:id', { params })).status).toBe(404);
  });

  test('arrives however the name and number are written', async () => {
    const [sender, friend] = [await senderWith(10_000), await world.signUp()];
    const typed = {
      name: ' 홍 길동\u3164'.normalize('NFD'),
      phone: `+82 ${formatPhone(friend.phone).slice(1)}`,
    };
    expect(await sender.gift(typed, 1)).toMatchObject({
      status: 'Claimed',
      recipientPhone: friend.phone,
    });
  });

  test('comes back at once with another name, and neither side learns of the other', async () => {
    const [sender, holder] = [await senderWith(10_000), await world.signUp()];
    const gift = await sender.gift({ name: '홍길순', phone: holder.phone }, 10_000);

    expect(gift).toMatchObject({
      status: 'Returned',
      returnReason: 'nameMismatch',
      recipientUserId: null,
    });
    expect(JSON.stringify(gift)).not.toContain(holder.name);
    expect(await balanceOf(sender)).toBe(10_000);
    expect((await holder.send('GET /gifts/:id', { params: { id: gift.id } })).status).toBe(404);
  });

  test('five wrong names end gifting until Korean midnight, also when guesses race', async () => {
    await world.setTime('2026-03-11T23:59:59+09:00');
    const [sender, holder] = [await senderWith(10_000), await world.signUp()];
    await Promise.allSettled(
      [...'가나다라마바사아'].map((name) => sender.gift({ name, phone: holder.phone }, 1)),
    );

    expect(await sentBy(sender)).toHaveLength(5);
    await expect(sender.gift(holder, 1)).rejects.toMatchObject({
      code: 'TOO_MANY_NAME_MISMATCHES',
    });
    await world.advance(1000);
    expect((await sender.gift(holder, 1)).status).toBe('Claimed');
  });
});

describe('what can be gifted', () => {
  test('received vouchers cannot be passed on, and a gift leaves them untouched', async () => {
    const [first, second] = [await senderWith(50_000), await senderWith(10_000)];
    await first.gift(second, 50_000);

    await expect(second.gift(first, 10_001)).rejects.toMatchObject({
      code: 'INSUFFICIENT_BALANCE',
      problem: { shortfall: 1 },
    });
    expect(await sentBy(second)).toEqual([]);
    expect(await second.call('GET /gift-allowance')).toEqual({
      giftable: 10_000,
      leftToday: 500_000,
      mismatchesLeftToday: 5,
    });
    await second.gift(first, 10_000);
    expect(await second.wallet()).toMatchObject({ balance: 50_000, giftReceivedUnspent: 50_000 });
  });

  test('the daily limit is exact, ignores returned gifts, and resets at Korean midnight', async () => {
    await world.setTime('2026-03-31T12:00:00+09:00');
    const [sender, friend] = [await senderWith(300_000), await world.signUp()];
    await sender.topUp(200_000);
    await world.setTime('2026-04-01T23:59:59+09:00');
    await sender.topUp(10_000);

    await sender.gift({ name: '다른 이름', phone: friend.phone }, 400_000);
    await sender.gift(stranger(), 499_999);
    await expect(sender.gift(friend, 2)).rejects.toMatchObject({
      code: 'DAILY_GIFT_LIMIT',
      problem: { left: 1 },
    });
    await sender.gift(friend, 1);
    await world.advance(1000);
    expect((await sender.gift(friend, 10_000)).status).toBe('Claimed');
  });

  test("a gift to one's own number is refused", async () => {
    const sender = await senderWith(10_000);
    await expect(sender.gift(sender, 1000)).rejects.toMatchObject({ code: 'GIFT_TO_SELF' });
  });

  test('a message of 100 emoji is kept whole, and one more is refused', async () => {
    const sender = await senderWith(10_000);
    const message = '👨‍👩‍👧‍👦'.repeat(100);
    expect((await sender.gift(stranger(), 1, message)).message).toBe(message);
    await expect(sender.gift(stranger(), 1, `${message}!`)).rejects.toMatchObject({
      problem: { field: 'message' },
    });
  });

  test('after a password reset, gifts and payments share 50,000 won', async () => {
    const [sender, shop] = [await senderWith(100_000), await world.addShop()];
    const { phone, name, birthDate, password, deviceSecret } = sender;
    await world.advance(61_000);
    await world.call('POST /auth/otp/request', { body: { phone } });
    const { accountNumber } = await sender.account();
    await sender.call('POST /auth/password-reset', {
      body: {
        code: await world.smsCode(phone),
        name,
        birthDate,
        accountNumber,
        password,
        deviceSecret,
      },
    });

    await sender.pay(shop, 20_000);
    await expect(sender.gift(stranger(), 30_001)).rejects.toMatchObject({ code: 'RESET_LIMIT' });
    expect((await sender.gift(stranger(), 30_000)).status).toBe('Sent');
  });
});

describe('races', () => {
  test('copies of one key make one gift', async () => {
    const [sender, friend] = [await senderWith(50_000), await world.signUp()];
    const body = {
      ...sender.money(),
      recipientName: friend.name,
      recipientPhone: friend.phone,
      amount: 1000,
    };
    const replies = await Promise.all(
      Array.from({ length: 15 }, () => sender.call('POST /gifts', { body })),
    );
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect(await balanceOf(friend)).toBe(1000);
  });

  test('opposite gifts neither deadlock nor overspend', async () => {
    const [one, other] = [await senderWith(10_000), await senderWith(10_000)];
    const outcomes = await Promise.allSettled(
      Array.from({ length: 12 }).flatMap(() => [one.gift(other, 1000), other.gift(one, 1000)]),
    );
    expect(
      outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason.code] : [])),
    ).toEqual(Array(4).fill('INSUFFICIENT_BALANCE'));
    expect(await one.wallet()).toMatchObject({ balance: 10_000, giftReceivedUnspent: 10_000 });
  });
});

describe('lists', () => {
  test('both sides page through their gifts, newest first', async () => {
    const [sender, friend] = [await senderWith(10_000), await world.signUp()];
    for (let amount = 1; amount <= 32; amount++) await sender.gift(friend, amount);

    for (const [user, direction] of [
      [sender, 'sent'],
      [friend, 'received'],
    ] as const) {
      const first = await user.call('GET /gifts', { query: { direction } });
      const second = await user.call('GET /gifts', {
        query: { direction, cursor: first.nextCursor },
      });
      expect([first.items[0].amount, ...second.items.map(({ amount }) => amount)]).toEqual([
        32, 2, 1,
      ]);
    }
  });

  test('a gift is new until it is spent or dismissed', async () => {
    const [sender, friend, shop] = [
      await senderWith(10_000),
      await world.signUp(),
      await world.addShop(),
    ];
    await sender.gift(friend, 1000);
    const params = { id: (await sender.gift(friend, 2000)).id };
    await friend.pay(shop, 1500);
    expect(await friend.call('GET /new-gifts')).toMatchObject({
      total: 1,
      items: [{ ...params, unspent: 1500 }],
    });

    expect((await sender.send('POST /gifts/:id/dismiss', { params })).status).toBe(404);
    await friend.call('POST /gifts/:id/dismiss', { params });
    expect(await friend.call('GET /new-gifts')).toEqual({ total: 0, items: [] });
    expect(await balanceOf(friend)).toBe(1500);
  });

  test('recent recipients appear once each, without wrong names', async () => {
    const [sender, friend, other] = [await senderWith(10_000), await world.signUp(), stranger()];
    for (const recipient of [friend, other, friend, { name: '엄마', phone: friend.phone }])
      await sender.gift(recipient, 1);
    expect((await sender.call('GET /gift-recipients')).items).toEqual([
      { name: friend.name, phone: friend.phone },
      other,
    ]);
  });
});

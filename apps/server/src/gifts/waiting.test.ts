import { DAY_MS, MINUTE_MS } from '@voucher/core';
import { describe, expect, test } from 'vitest';
import { lots } from '../ledger/tables';
import { newPhone, useWorld } from '../testing/harness';

const world = await useWorld();

async function waitingGift({ name = '김영희', message = '' } = {}) {
  const sender = await world.signUp({ name });
  const topUp = await sender.topUp(50_000);
  const recipient = { name: '박철수', phone: newPhone() };
  const gift = await sender.gift(recipient, 20_000, message);
  const params = { id: gift.id };
  return {
    sender,
    topUp,
    recipient,
    gift,
    read: () => sender.call('GET /gifts/:id', { params }),
    takeBack: (user = sender, body = user.money()) =>
      user.call('POST /gifts/:id/take-back', { params, body }),
  };
}
const balanceOf = async (user) => (await user.wallet()).balance;
const giftTexts = async (phone) =>
  (await world.sms(phone)).filter(({ text }) => text.includes('선물'));

describe('at sign-up', () => {
  test('the matching name claims it, and a wrong name sends its gift back', async () => {
    const { sender, recipient, gift, read } = await waitingGift();
    await sender.gift({ ...recipient, name: '박영수' }, 5000);
    expect(gift.status).toBe('Sent');
    expect(await balanceOf(sender)).toBe(25_000);

    const newcomer = await world.signUp(recipient);
    expect(await read()).toMatchObject({ status: 'Claimed', recipientUserId: newcomer.id });
    expect([await balanceOf(sender), await balanceOf(newcomer)]).toEqual([30_000, 20_000]);
  });

  test('a number that has only passed the SMS step is not registered yet', async () => {
    const { sender } = await waitingGift();
    const phone = newPhone();
    await world.verifyPhone(phone);
    expect((await sender.gift({ name: '박철수', phone }, 1)).status).toBe('Sent');
  });

  test('hundreds of gifts are claimed together, and none that races the sign-up is missed', async () => {
    const senders = await Promise.all([1, 2, 3, 4].map(async () => (await waitingGift()).sender));
    const recipient = { name: '박철수', phone: newPhone() };
    const sendMany = (count) =>
      Promise.all(
        senders.map(async (sender) => {
          for (let sent = 0; sent < count; sent++) await sender.gift(recipient, 1);
        }),
      );
    await sendMany(50);
    const [newcomer] = await Promise.all([world.signUp(recipient), sendMany(15)]);
    expect(await balanceOf(newcomer)).toBe(260);
  }, 60_000);
});

describe('the SMS', () => {
  test('names sender and amount, but carries no message and no link', async () => {
    const { recipient } = await waitingGift({
      name: '영희 bit.ly/x 010-1234-5678',
      message: '비밀 메시지',
    });
    await world.runJobs();
    const [{ text }] = await giftTexts(recipient.phone);
    expect(text).toContain('영희 bit ly x님이 상품권 20,000원');
    expect(text).not.toContain('비밀');
  });

  test.each(['unavailable', 'drop-reply'] as const)(
    'arrives once after the gateway fails with %s',
    async (fault) => {
      await world.runJobs();
      const { recipient } = await waitingGift();
      await world.smsFault(fault, 1);
      await world.runJobs();
      await world.advance(MINUTE_MS);
      await world.advance(10 * MINUTE_MS);
      expect(await giftTexts(recipient.phone)).toHaveLength(1);
    },
  );

  test('reaches a number five times a day from one sender, and later gifts wait in silence', async () => {
    const { sender, recipient } = await waitingGift();
    for (let count = 0; count < 7; count++) await sender.gift(recipient, 1);
    await world.runJobs();
    expect(await giftTexts(recipient.phone)).toHaveLength(5);
    expect(await balanceOf(await world.signUp(recipient))).toBe(20_007);
  });

  test('is dropped when the gift was taken back first', async () => {
    const { recipient, takeBack } = await waitingGift();
    await takeBack();
    await world.runJobs();
    expect(await giftTexts(recipient.phone)).toEqual([]);
  });
});

describe('taking back', () => {
  test('returns the money to the lots it came from, once', async () => {
    const { sender, topUp, recipient } = await waitingGift();
    const second = await sender.topUp(10_000);
    const { id } = await sender.gift(recipient, 35_000);
    const call = { params: { id }, body: sender.money() };

    for (let repeat = 0; repeat < 2; repeat++)
      expect(await sender.call('POST /gifts/:id/take-back', call)).toMatchObject({
        status: 'Returned',
        returnReason: 'takenBack',
      });
    await expect(
      sender.call('POST /gifts/:id/take-back', { ...call, body: sender.money() }),
    ).rejects.toMatchObject({ code: 'GIFT_ALREADY_RETURNED' });
    const all = await world.db.select().from(lots);
    expect([topUp, second].map((made) => all.find((lot) => lot.id === made.id))).toMatchObject([
      { used: 20_000, reserved: 20_000 },
      { used: 0, reserved: 0 },
    ]);
  });

  test('is closed after the claim, and never open to others', async () => {
    const { recipient, takeBack } = await waitingGift();
    await expect(takeBack(await world.signUp())).rejects.toMatchObject({ code: 'NOT_FOUND' });
    await expect(takeBack(await world.signUp(recipient))).rejects.toMatchObject({
      code: 'FORBIDDEN',
    });
    await expect(takeBack()).rejects.toMatchObject({ code: 'GIFT_ALREADY_CLAIMED' });
  });

  test('has one winner when it races the claim', async () => {
    for (let round = 0; round < 4; round++) {
      const { sender, recipient, takeBack, read } = await waitingGift();
      const device = await world.verifyPhone(recipient.phone);
      const [, takenBack] = await Promise.allSettled([
        device.call('PUT /me/profile', { body: { name: recipient.name, birthDate: '1955-05-05' } }),
        takeBack(),
      ]);
      expect([(await read()).status, await balanceOf(sender)]).toEqual(
        takenBack.status === 'fulfilled' ? ['Returned', 50_000] : ['Claimed', 30_000],
      );
    }
  });
});

describe('after 30 × 24 hours', () => {
  test('the last millisecond still claims it', async () => {
    const { recipient } = await waitingGift();
    await world.advance(30 * DAY_MS - 1);
    expect(await balanceOf(await world.signUp(recipient))).toBe(20_000);
  });

  test('it reads Expired until the job has put the money back', async () => {
    const { sender, read } = await waitingGift();
    await world.advance(30 * DAY_MS - 1);
    expect((await read()).status).toBe('Sent');
    await world.sandbox.clock.move(1);
    expect([(await read()).status, await balanceOf(sender)]).toEqual(['Expired', 30_000]);
    await world.runJobs();
    expect(await read()).toMatchObject({ status: 'Returned', returnReason: 'expired' });
    expect(await balanceOf(sender)).toBe(50_000);
  });

  test('a sign-up cannot claim it, even before the job has run', async () => {
    const { recipient, read } = await waitingGift();
    await world.sandbox.clock.move(30 * DAY_MS);
    expect(await balanceOf(await world.signUp(recipient))).toBe(0);
    expect((await read()).returnReason).toBe('expired');
  });
});

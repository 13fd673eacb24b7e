import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { bankAccounts } from '../bank-accounts/tables';
import { settings } from '../platform/tables';
import { users } from '../sign-in/tables';
import { useWorld } from '../testing/harness';
import { loadHeldTopUp, rejectHeldTopUp, releaseHeldTopUp } from './held';

const world = await useWorld();

async function heldTopUp() {
  const user = await world.signUp();
  const { id } = await user.topUp(400_000).catch(({ problem }) => problem.record);
  async function review(decide) {
    await world.context.runner.run({
      lane: 'review',
      wallets: [user.id],
      load: (reader) => loadHeldTopUp(reader, id),
      decide,
    });
    await world.runJobs();
    const { status, failureReason } = await user.call('GET /top-ups/:id', { params: { id } });
    return [status, failureReason, 5_000_000 - (await world.bankBalance(await user.account()))];
  }
  return { user, review };
}

test('a released top-up is charged once, at the rate that the user saw', async () => {
  const { review } = await heldTopUp();
  await world.db.update(settings).set({ discountRateBps: 0 });
  onTestFinished(() => world.db.update(settings).set({ discountRateBps: 1000 }));
  for (const decision of [releaseHeldTopUp, releaseHeldTopUp, rejectHeldTopUp])
    expect(await review(decision)).toEqual(['Completed', null, 360_000]);
});

test('a rejected top-up fails for good, and frees the monthly limit', async () => {
  const { user, review } = await heldTopUp();
  for (const decision of [rejectHeldTopUp, releaseHeldTopUp])
    expect(await review(decision)).toEqual(['Failed', 'rejected', 0]);
  expect((await user.wallet()).monthTopUp).toBe(0);
});

test('a release charges nothing if the account has since closed', async () => {
  const { user, review } = await heldTopUp();
  await world.db
    .update(bankAccounts)
    .set({ closedAt: world.now() })
    .where(eq(bankAccounts.userId, user.id));
  expect(await review(releaseHeldTopUp)).toEqual(['Failed', 'closedAccount', 0]);
});

test("a release charges nothing if the user's corrected name is no longer the holder's", async () => {
  const { user, review } = await heldTopUp();
  await world.db.update(users).set({ name: '김철수' }).where(eq(users.id, user.id));
  expect(await review(releaseHeldTopUp)).toEqual(['Failed', 'holderMismatch', 0]);
});

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@voucher/core';
import { dayOf, runningAt } from './model/arithmetic';
import type { Random } from './random';
import { changeRates, type Scheme } from './scheme';
import type { Stage } from './stage';
import type { Town, TownShop } from './town';

const ROUNDS_A_RESTART = 12;
const MOST_OFFERS = 3;
const BANK_FAULTS = [
  'decline',
  'drop-request',
  'drop-reply',
  'in-progress',
  'unavailable',
] as const;
const JUMPS_MS = [20 * MINUTE_MS, DAY_MS, DAY_MS, 8 * DAY_MS];

async function changePromotions(shop: TownShop, now: Date, random: Random): Promise<void> {
  const { id, owner } = shop;
  shop.offers = runningAt(now, shop.offers);
  if (shop.offers.length === MOST_OFFERS) {
    const params = { id, promotionId: shop.offers.shift()!.id };
    await owner.call('DELETE /me/merchants/:id/promotions/:promotionId', { params });
    return;
  }
  const days = random.between(1, 20);
  const benefit = random.chance(0.5)
    ? ({ benefitType: 'PercentOff', value: random.between(1, 40) } as const)
    : ({ benefitType: 'AmountOff', value: random.between(1, 5000) } as const);
  const promotion = await owner.call('POST /me/merchants/:id/promotions', {
    params: { id },
    body: { title: '장날 할인', days, ...benefit },
  });
  shop.offers.push({ id: promotion.id, lastDay: dayOf(now) + days - 1, ...benefit });
}

/**
 * Changes the world between two rounds, and names what it did. Rates and promotions change only
 * here, so that the model knows which ones a request met.
 */
export async function disturb(
  { stage, scheme, towns }: { stage: Stage; scheme: Scheme; towns: Town[] },
  round: number,
  random: Random,
): Promise<string[]> {
  const done: string[] = [];
  if (round % ROUNDS_A_RESTART === ROUNDS_A_RESTART - 1) {
    await stage.restart();
    done.push('restart');
  }
  const jumps = random.chance(0.25);
  if (jumps) done.push('clockJump');
  await stage.sandbox.advance(jumps ? random.pick(JUMPS_MS) : 10 * SECOND_MS);

  if (random.chance(0.2)) {
    await changeRates(scheme, {
      discountBps: random.between(0, 2000),
      feeBps: random.between(0, 300),
    });
    done.push('rateChange');
  }
  for (const { shops } of towns)
    if (random.chance(0.3)) {
      await changePromotions(random.pick(shops), stage.sandbox.clock.now(), random);
      done.push('promotionChange');
    }
  if (random.chance(0.6)) {
    const count = random.between(towns.length, 2 * towns.length);
    await stage.client.bankFault(random.pick(BANK_FAULTS), { count });
    done.push('bankFault');
  }
  return done;
}

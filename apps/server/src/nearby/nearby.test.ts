import { DAY_MS, later } from '@voucher/core';
import { describe, expect, test } from 'vitest';
import { useWorld } from '../testing/harness';

const world = await useWorld();
const user = await world.signUp();
const here = { lat: 37.57, lng: 127 };
const addShop = (plan) => world.addShop({ owner: user, ...plan });

async function everyPage(query) {
  const shops = [];
  let cursor;
  do {
    const page = await user.call('GET /merchants', { query: { ...query, cursor } });
    shops.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return shops;
}
const names = async (query) => (await everyPage(query)).map(({ name }) => name);

await addShop({ name: '북쪽', lat: 37.579, lng: 127, category: 'seafood' });
await addShop({ name: '동쪽', lat: 37.57, lng: 127.01, district: '중구' });
await addShop({
  name: '부산',
  lat: 35.1,
  lng: 129.03,
  province: '부산',
  district: '중구',
  category: 'seafood',
});
await addShop({ name: '위치 없음', lat: null, lng: null });
for (const status of ['Pending', 'Rejected', 'Suspended'])
  await addShop({ name: status, ...here, district: '강남구', status });

test('approved shops come nearest first, by distance on the ground', async () => {
  const shops = await everyPage(here);
  expect(shops.map(({ name }) => name)).toEqual(['동쪽', '북쪽', '부산']);
  // By the great circle: 881 m, 1,001 m and 329.3 km.
  for (const [index, metres] of [881, 1001, 329_300].entries())
    expect(Math.abs(shops[index].distanceMetres / metres - 1)).toBeLessThan(0.04);
});

test("a shop's owner and registration number are not shown", async () => {
  const [shop] = await everyPage(here);
  expect(Object.keys(shop).filter((key) => /owner|biz|reject/i.test(key))).toEqual([]);
});

test.each([
  [{ ...here, category: 'seafood' }, ['북쪽', '부산']],
  [{ district: '서울 중구' }, ['동쪽']],
  [{ district: ' 부산광역시 중구'.normalize('NFD') }, ['부산']],
  [{ district: '중구' }, ['부산', '동쪽']],
  [{ ...here, district: '중구' }, ['동쪽', '부산']],
  [{ district: '종로구', category: 'grocery' }, ['위치 없음']],
  [{ lat: '', lng: '', category: '', district: '종로구' }, ['북쪽', '위치 없음']],
  [{ district: "%' or true --" }, []],
])('searching for %o', async (query, expected) => {
  expect(await names(query)).toEqual(expected);
});

test('districts are those with an approved shop, each under its province', async () => {
  expect((await user.call('GET /districts')).items).toEqual([
    { province: '서울', district: '종로구' },
    { province: '서울', district: '중구' },
    { province: '부산', district: '중구' },
  ]);
});

test.each([
  [{ lat: 37 }, 'lng'],
  [{ lat: 91, lng: 127 }, 'lat'],
  [{ lat: 'north', lng: 127 }, 'lat'],
  [{ category: 'casino' }, 'category'],
  [{ cursor: 'next' }, 'cursor'],
])('%o is refused, naming the field', async (query, field) => {
  const { problem } = await user.send('GET /merchants', { query });
  expect(problem).toMatchObject({ code: 'INVALID_REQUEST', field });
});

describe('in a crowded market', () => {
  test('only running promotions are listed', async () => {
    const offer = { benefitType: 'PercentOff', value: 5 };
    await addShop({
      district: '마포구',
      promotions: [
        { ...offer, title: 'running' },
        { ...offer, title: 'ended', startsAt: later(world.now(), -DAY_MS), endsAt: world.now() },
        { ...offer, title: 'coming', startsAt: later(world.now(), DAY_MS) },
      ],
    });
    const [shop] = await everyPage({ district: '마포구' });
    expect(shop.promotions.map(({ title }) => title)).toEqual(['running']);
  });

  test('paging meets every stall once, also where they share a name and a position, and a district name spans provinces', async () => {
    const ids = [];
    for (let stall = 0; stall < 70; stall++) {
      const lat = 37.5 + (stall % 3) / 1000;
      const province = stall % 2 ? '서울' : '대전';
      const plan = { name: '노점', province, district: '송파구', category: 'other', lat };
      ids.push((await addShop(plan)).id);
    }
    for (const query of [
      { ...here, category: 'other' },
      { district: '송파구' },
      { ...here, district: '송파구' },
    ])
      expect((await everyPage(query)).map(({ id }) => id).sort()).toEqual(ids.sort());
  });
});

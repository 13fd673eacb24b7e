import { expect, expectAccessible, screenshot, test } from './support/fixtures';
import { denyPermissions } from './support/permissions';

test.beforeEach(async ({ world }) => {
  const owner = await world.signUp();
  const shops = [
    {
      name: '중앙떡집',
      lat: 37.5701,
      hours: '매일 08:00–20:00',
      phone: '02-000-0000',
      description: '아침마다 새로 찌는 떡',
    },
    {
      name: '가득수산',
      lat: 37.574,
      lng: 127.002,
      category: 'seafood',
      promotions: [
        { benefitType: 'PercentOff', value: 10, endsAt: new Date('2099-03-02T00:00+09:00') },
      ],
    },
    { name: '남문국수', lat: 37.559, lng: 126.977, district: '중구', category: 'restaurant' },
    { name: '바다상회', lat: 35.097, lng: 129.03, province: '부산', district: '중구' },
  ];
  for (const shop of shops) await world.addShop({ owner, ...shop });
});

test('check 09 without location, Nearby Merchants searches by district', async ({
  page,
  user: _,
}) => {
  await denyPermissions(page, ['geolocation']);
  await page.goto('/');
  await page.getByRole('tab', { name: '주변' }).click();
  await expect(page.getByText('위치 권한이 꺼져 있어요')).toBeVisible();
  await expect(page.getByRole('button', { name: '서울 종로구' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'nearby-districts');

  await page.getByLabel('지역 검색').fill('중구');
  await expect(page.getByRole('button', { name: '서울 종로구' })).toBeHidden();
  await page.getByRole('button', { name: '부산 중구' }).click();
  await expect(page.getByRole('button', { name: /바다상회/ })).toBeVisible();
  await expect(page.getByText('남문국수')).toBeHidden();
  await expect(page.getByTestId('map-pin')).toHaveCount(1);
});

test.describe('with location', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 37.569, longitude: 126.9996 },
  });

  test('shops are listed by distance and category, with hours and promotions', async ({
    page,
    user: _,
  }) => {
    await page.goto('/nearby');
    const shops = page.getByRole('button', { name: /\dk?m/ });
    await expect(shops).toHaveText([
      /중앙떡집.*120m.*08:00/,
      /가득수산.*10% 할인/,
      /남문국수.*2\.3km/,
      /바다상회/,
    ]);
    await expectAccessible(page);
    await screenshot(page, 'nearby-list');

    await page.getByRole('radio', { name: /수산/ }).click();
    await expect(shops).toHaveText([/가득수산/]);
    await page.getByTestId('map-pin').click();
    await expect(page.getByRole('dialog', { name: '가득수산' })).toContainText(
      /장날 할인.*3월 1일 \(일\)까지/s,
    );
    await expectAccessible(page);
    await screenshot(page, 'nearby-shop');
  });
});

import type { Page } from '@playwright/test';
import { DAY_MS } from '@voucher/core';
import { expect, expectAccessible, newPhone, screenshot, test } from './support/fixtures';
import { enterAmount, enterPassword } from './support/prompt';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function inspect(page: Page, name: string) {
  await expectAccessible(page);
  await screenshot(page, `gift-${name}`);
}

test('check 07 a gift to an unregistered number is claimed at sign-up', async ({
  page,
  user,
  world,
  newPage,
}) => {
  const phone = newPhone();
  await user.topUp(50_000);
  await page.goto('/');
  await button(page, '선물').click();
  await field(page, '받는 분 이름').fill('박순자');
  await field(page, '받는 분 휴대폰 번호').fill(user.phone);
  await button(page, '다음').click();
  await expect(page.getByText('내 번호로는 선물할 수 없어요.')).toBeVisible();
  await inspect(page, 'recipient');
  await field(page, '받는 분 휴대폰 번호').fill(phone);
  await button(page, '다음').click();

  await enterAmount(page, 20_000);
  await inspect(page, 'amount');
  await button(page, '다음').click();
  await field(page, '메시지 (선택)').fill('가'.repeat(101));
  await expect(button(page, '박순자님께 20,000원 보내기')).toBeDisabled();
  await field(page, '메시지 (선택)').fill('엄마, 맛있는 거 사 드세요');
  await inspect(page, 'message');
  await button(page, '박순자님께 20,000원 보내기').click();
  await enterPassword(page, user.password);
  await expect(heading(page, '선물을 보냈어요')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await inspect(page, 'sent');
  await expect.poll(() => world.sms(phone)).toHaveLength(1);

  const theirs = await newPage();
  await theirs.goto('/');
  await field(theirs, '휴대폰 번호').fill(phone);
  await button(theirs, '인증번호 받기').click();
  await expect(theirs.getByRole('timer')).toBeVisible();
  await field(theirs, '인증번호').fill(await world.smsCode(phone));
  await field(theirs, '이름').fill('박순자');
  await field(theirs, '생년월일').fill('550301');
  await button(theirs, '다음').click();
  await button(theirs, '네, 맞아요').click();
  await enterPassword(theirs, '258014');
  await expect(theirs.getByText('한 번 더 입력해 주세요')).toBeVisible();
  await enterPassword(theirs, '258014');
  await button(theirs, '시작하기').click();

  await expect(theirs.getByTestId('balance')).toHaveText('20,000원');
  await expect(theirs.getByText('엄마, 맛있는 거 사 드세요')).toBeVisible();
  await inspect(theirs, 'arrived');
  await expect(heading(page, '선물을 전달했어요')).toBeVisible();
});

test('check 08 a gift left unclaimed for 30 days returns to the sender', async ({
  page,
  user,
  world,
}) => {
  await user.topUp(50_000);
  await user.gift({ name: '박순자', phone: newPhone() }, 20_000);
  await page.goto('/');
  await expect(page.getByTestId('balance')).toHaveText('30,000원');

  await world.advance(30 * DAY_MS);
  await expect(page.getByTestId('balance')).toHaveText('50,000원');
  await page.goto('/gifts?direction=sent');
  await expect(
    page.getByRole('button', { name: /박순자.*기한 안에 받지 않았어요.*돌려받음/ }),
  ).toBeVisible();
  await inspect(page, 'list');
});

test.describe('on a small phone', () => {
  test.use({ language: 'en', viewport: { width: 320, height: 640 } });

  test('an open Home shows a new gift, which pays at once and cannot be passed on', async ({
    page,
    user,
    world,
  }) => {
    const [friend, shop] = [await world.signUp({ name: 'Kim Younghee' }), await world.addShop()];
    await friend.topUp(50_000);
    await page.goto('/');
    await expect(page.getByTestId('balance')).toHaveText('₩0');
    await friend.gift(user, 30_000, 'For the market');
    await expect(page.getByText('For the market')).toBeVisible();
    await button(page, 'Pay with it now').click();
    await expect(page).toHaveURL(/\/pay$/);

    await page.goto(`/pay/${shop.merchantCode}`);
    await enterAmount(page, 12_000);
    await button(page, 'Pay ₩12,000').click();
    await enterPassword(page, user.password);
    await expect(heading(page, 'Paid')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.goto(`/gift?name=Kim&phone=${friend.phone}`);
    await expect(page.getByText(/The ₩18,000 you received is for paying/)).toBeVisible();
    await inspect(page, 'nothing-to-gift');

    await page.goto('/');
    await button(page, 'Pay with it now').scrollIntoViewIfNeeded();
    await inspect(page, 'partly-spent');
    await button(page, 'Dismiss: A gift from Kim Younghee').click();
    await expect(page.getByText('For the market')).toBeHidden();
  });

  test('an unclaimed gift is taken back, and a wrong name is fixed without retyping the rest', async ({
    page,
    user,
    world,
  }) => {
    const recipient = { name: 'Mum', phone: newPhone() };
    await user.topUp(50_000);
    await page.goto(`/gifts/${(await user.gift(recipient, 20_000, 'Stay well')).id}`);
    await expect(page.getByText('Unclaimed')).toBeVisible();
    await inspect(page, 'detail');
    await button(page, 'Take the gift back').click();
    await enterPassword(page, user.password);
    await expect(page.getByText(/You took it back before it was claimed/)).toBeVisible();

    const mother = await world.signUp({ name: 'Park Sunja', phone: recipient.phone });
    await button(page, 'Send another gift').click();
    await expect(page.getByText('You can gift up to ₩50,000')).toBeVisible();
    await enterAmount(page, 5000);
    await inspect(page, 'amount-small');
    await button(page, 'Next').click();
    await button(page, 'Send ₩5,000 to Mum').click();
    await enterPassword(page, user.password);
    await expect(heading(page, 'Your gift came back')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
    await inspect(page, 'wrong-name');

    await button(page, 'Fix the name and resend').click();
    await field(page, "Recipient's name").fill('park sunja');
    await button(page, 'Next').click();
    await expect(page.getByText('How much?')).toBeVisible();
    await button(page, 'Next').click();
    await button(page, 'Send ₩5,000 to park sunja').click();
    await enterPassword(page, user.password);
    await expect(heading(page, 'Gift delivered')).toBeVisible();
    expect((await mother.wallet()).balance).toBe(5000);
  });
});

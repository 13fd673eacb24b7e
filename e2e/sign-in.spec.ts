import type { Page } from '@playwright/test';
import type { World } from '@voucher/sandbox/testing/world';
import { expect, expectAccessible, newPhone, screenshot, test } from './support/fixtures';
import { drawPattern, enterAmount, enterPassword } from './support/prompt';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function enterSmsCode(page: Page, world: World, phone: string) {
  await expect(page.getByRole('timer')).toBeVisible();
  await field(page, '인증번호').fill(await world.smsCode(phone));
}

async function requestCode(page: Page, phone: string) {
  await field(page, '휴대폰 번호').fill(phone);
  await button(page, '인증번호 받기').click();
}

async function choosePassword(page: Page, password: string) {
  await enterPassword(page, password);
  await expect(page.getByText('한 번 더 입력해 주세요')).toBeVisible();
  await enterPassword(page, password);
}

async function inspect(page: Page, name: string) {
  await expectAccessible(page);
  await screenshot(page, name);
}

const expectHome = (page: Page) => expect(page.getByRole('tab', { name: '홈' })).toBeVisible();

test('a newcomer signs up, is told of each slip, and sets a password and a pattern', async ({
  page,
  world,
}) => {
  const phone = newPhone();
  await page.goto('/');
  await requestCode(page, '02-345-6789');
  await expect(page.getByRole('alert')).toContainText('휴대폰 번호로 입력해 주세요');
  await inspect(page, 'sign-in-phone');
  await requestCode(page, `+82 ${phone.slice(1)}`);

  await expect(page.getByRole('timer')).toBeVisible();
  const code = await world.smsCode(phone);
  await field(page, '인증번호').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('인증번호가 맞지 않아요');
  await inspect(page, 'sign-in-code');
  await field(page, '인증번호').fill(code);

  await button(page, '다음').click();
  await expect(page.getByText('이름을 입력해 주세요.')).toBeVisible();
  await field(page, '이름').fill('박순자');
  await field(page, '생년월일').fill('550301');
  await inspect(page, 'sign-in-profile');
  await button(page, '다음').click();
  await expect(page.getByRole('dialog')).toContainText('1955년 3월 1일');
  await button(page, '네, 맞아요').click();

  await expect(page.getByText('새 비밀번호 6자리를 정해 주세요')).toBeVisible();
  await page.reload();
  await enterPassword(page, '550301');
  await expect(page.getByRole('alert')).toContainText('생년월일은 비밀번호로 쓸 수 없어요');
  await inspect(page, 'sign-in-password');
  await enterPassword(page, '739104');
  await enterPassword(page, '739105');
  await expect(page.getByRole('alert')).toContainText('두 번 입력한 번호가 달라요');
  await choosePassword(page, '739104');

  await page.getByRole('switch', { name: '패턴' }).click();
  await drawPattern(page, '123');
  await expect(page.getByRole('alert')).toContainText('점을 4개 이상');
  await inspect(page, 'pattern-new');
  await drawPattern(page, '1478');
  await expect(page.getByText('같은 패턴을 한 번 더')).toBeVisible();
  await drawPattern(page, '1478');
  await expect(page.getByRole('switch', { name: '패턴' })).toBeChecked();
  await inspect(page, 'sign-in-extras');
  await button(page, '시작하기').click();
  await expectHome(page);
  await expect(page.getByText('박순자')).toBeVisible();
});

test('a new device needs the password, and a forgotten one is reset', async ({
  page,
  world,
  newPage,
}) => {
  const user = await world.signUp({ name: '박순자', birthDate: '1955-03-01' });
  await user.addAccount({ accountNumber: '110234567890' });
  await page.goto('/');
  await requestCode(page, user.phone);
  await enterSmsCode(page, world, user.phone);
  await enterPassword(page, '905172');
  await expect(page.getByRole('alert')).toContainText('4번 더 틀리면');
  await inspect(page, 'new-device');
  await enterPassword(page, user.password);
  await expectHome(page);
  // Closes the app: left open, it would poll and meet its sign-out at a moment of its own.
  await page.goto('about:blank');

  await world.advance(3_600_000);
  const other = await newPage();
  await other.goto('/');
  await requestCode(other, user.phone);
  await enterSmsCode(other, world, user.phone);
  await button(other, '비밀번호를 잊었어요').click();
  await field(other, '이름').fill('박순자');
  await field(other, '생년월일').fill('19550301');
  async function resetWith(accountNumber: string) {
    await field(other, '연결한 계좌번호').fill(accountNumber);
    await button(other, '다음').click();
    await choosePassword(other, '739104');
    await enterSmsCode(other, world, user.phone);
  }
  await resetWith('110-234-567891');
  await expect(other.getByRole('alert')).toContainText('가입할 때 입력한 정보와 달라요');
  await inspect(other, 'reset');
  await resetWith('110-234-567890');
  await expectHome(other);

  await page.goto('/');
  await expect(page.getByText('로그인이 끝났어요')).toBeVisible();
});

test('a pattern pays when drawn or tapped, and can confirm a new password', async ({
  page,
  user,
  world,
}) => {
  const shop = await world.addShop();
  await user.topUp(10_000);
  await page.goto('/auth-methods');
  await page.getByRole('switch', { name: '패턴' }).click();
  await drawPattern(page, '12369');
  await expect(page.getByText('같은 패턴을 한 번 더')).toBeVisible();
  await drawPattern(page, '12369');
  await enterPassword(page, user.password);
  await expect(page.getByRole('switch', { name: '패턴' })).toBeChecked();
  await inspect(page, 'auth-methods');

  await page.getByRole('button', { name: '비밀번호 바꾸기' }).click();
  await choosePassword(page, '739104');
  await button(page, '점을 하나씩 눌러서 입력').click();
  for (const node of [1, 3, 9])
    await page
      .getByRole('dialog')
      .getByRole('button', { name: String(node) })
      .click();
  await inspect(page, 'pattern-tapped');
  await button(page, '확인').click();
  await expect(page.getByText('비밀번호를 바꿨어요')).toBeVisible();

  await page.goto(`/pay/${shop.merchantCode}`);
  await enterAmount(page, 1000);
  await button(page, '1,000원 결제하기').click();
  await drawPattern(page, '1478');
  await expect(page.getByRole('alert')).toContainText('4번 더 틀리면');
  await drawPattern(page, '12369');
  await expect(page.getByRole('heading', { name: '결제 완료' })).toBeVisible();
});

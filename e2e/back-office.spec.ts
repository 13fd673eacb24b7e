import { readFile } from 'node:fs/promises';
import { formatPhone } from '@voucher/core';
import iconv from 'iconv-lite';
import { openConsole } from './support/console';
import { expect, expectAccessible, newPhone, screenshot, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

test('a company gifts from a list as Korean Excel saves it, and a second upload pays nobody', async ({
  page,
  world,
}) => {
  const user = await world.signUp();
  const lines = [
    '2027년 설 선물 명단,,,',
    '',
    '성명,휴대폰,금액,메시지',
    `${user.name},${user.phone.slice(1)},"50,000원",새해 복 많이 받으세요`,
    `김미가입,${newPhone()},3만원,`,
    '박번호,02-123-4567,10000,',
  ];
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const dialogButton = (name: string) => page.getByRole('dialog').getByRole('button', { name });
  async function upload() {
    const buffer = iconv.encode(lines.join('\r\n'), 'cp949');
    await page
      .getByLabel('명단 파일')
      .setInputFiles({ name: '명단.csv', mimeType: 'text/csv', buffer });
    await button('미리 보기').click();
  }

  await openConsole(page, world, 'companies');
  await button('기업 등록').click();
  await page.getByLabel('기업명').fill('한빛상사');
  await dialogButton('저장').click();
  await button('예산 추가').click();
  await page.getByLabel('입금액').fill('200,000');
  await expectAccessible(page);
  await dialogButton('저장').dblclick();
  await expect(page.getByRole('cell', { name: '200,000원' })).toHaveCount(1);
  await page.getByLabel('행사 이름').fill('2027년 설 선물');
  await expectAccessible(page);
  await screenshot(page, 'console-company');

  await upload();
  await expect(page.getByRole('row', { name: /^6 박번호/ })).toContainText(
    '휴대폰 번호가 아니에요',
  );
  await expectAccessible(page);
  await screenshot(page, 'console-preview');
  await button('선물 보내기').click();
  await expect(page.getByRole('dialog')).toContainText('2명에게 80,000원을 보낼까요?');
  await screenshot(page, 'console-confirm');
  await dialogButton('선물 보내기').click();
  await expect(page.getByText('모두 보냈어요')).toBeVisible();
  await expect(page.getByRole('row', { name: user.name })).toContainText('받음');
  await expect(page.getByRole('row', { name: '김미가입' })).toContainText('가입 대기');
  await screenshot(page, 'console-sent');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button('결과 내려받기').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `${formatPhone(user.phone)},50000,새해 복 많이 받으세요,받음,4`,
  );

  await page.getByRole('link', { name: '한빛상사' }).click();
  await upload();
  await expect(page.getByText('2명은 이 행사에서 이미 보내서')).toBeVisible();
  await expect(button('선물 보내기')).toBeDisabled();
  await button('English').click();
  await screenshot(page, 'console-again-en');
  expect(await user.wallet()).toMatchObject({ balance: 50_000 });
});

test.describe(() => {
  test.use({ language: 'en' });

  test('an operator corrects a user, changes a rate, audits the books and finds it all logged', async ({
    page,
    world,
  }) => {
    const [user, other] = [await world.signUp({ name: '홍길둥' }), await world.signUp()];
    const button = (name: string) => page.getByRole('button', { name, exact: true });
    const open = (name: string) => page.getByRole('link', { name, exact: true }).click();

    const { username } = await openConsole(page, world, 'users');
    await page.getByLabel('Mobile number or name').fill('홍길둥');
    await button('Find').click();
    await button('Correct').click();
    await page.getByLabel('Name', { exact: true }).fill('홍길동');
    await page.getByLabel('Mobile number', { exact: true }).fill(other.phone);
    await page.getByLabel('Reason').fill('Checked the ID card');
    await button('Save').click();
    await expect(page.getByRole('alert')).toContainText('Another user has this number');
    await expectAccessible(page);
    await screenshot(page, 'console-correct-en');
    await page.getByLabel('Mobile number', { exact: true }).fill(user.phone);
    await button('Save').click();
    await expect(page.getByRole('row', { name: formatPhone(user.phone) })).toContainText('홍길동');

    await page.route('**/operator/rates', (route) => route.abort());
    await open('Rates');
    await expect(page.getByRole('alert')).toHaveText('This could not be loaded from the server.');
    await page.unroute('**/operator/rates');
    await page.reload();
    await button('Change rates').click();
    await page.getByLabel('Top-up discount').fill('7.5');
    await button('Save').click();
    await expect(page.getByText('7.5%')).toBeVisible();

    await open('Books and transfers');
    await button('Run the audit').click();
    await expect(page.getByText('The books add up')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'console-books-en');

    await open('Action log');
    await expect(page.getByRole('row', { name: '홍길둥 → 홍길동' })).toContainText(username);
    await expect(page.getByRole('row', { name: '10% → 7.5%' })).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'console-log-en');

    await button('Sign out').click();
    await expect(page.getByRole('heading', { name: 'Operator sign-in' })).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'console-sign-in-en');
  });
});

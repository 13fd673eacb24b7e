import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@voucher/core';
import { chromiumPath } from '@voucher/sandbox/testing/programs';
import QRCode from 'qrcode';
import { openConsole } from './support/console';
import { expect, expectAccessible, screenshot, signIn, test } from './support/fixtures';
import { enterAmount, enterPassword } from './support/prompt';

const VIDEO = join(tmpdir(), `voucher-saved-qr-${process.pid}.y4m`);

test.use({
  permissions: ['camera'],
  launchOptions: {
    executablePath: chromiumPath(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO}`],
  },
});
test.afterEach(() => rm(VIDEO, { force: true }));

const press = (scope, name) => scope.getByRole('button', { name }).last().click();
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).last().click();

async function inspect(page, name) {
  await screenshot(page, `merchant-${name}`);
  await expectAccessible(page);
}

/** Makes the camera show a picture. The browser decodes it. */
async function holdUpToCamera(page, png) {
  const luma = await page.evaluate(
    async (bytes) => {
      const picture = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = new OffscreenCanvas(640, 480).getContext('2d');
      canvas.drawImage(picture, 140, 0, (480 * picture.width) / picture.height, 480);
      return [...canvas.getImageData(0, 0, 640, 480).data.filter((_, at) => at % 4 === 1)];
    },
    [...png],
  );
  const header = Buffer.from('YUV4MPEG2 W640 H480 F10:1 Ip A1:1 C420jpeg\nFRAME\n');
  await writeFile(
    VIDEO,
    Buffer.concat([header, Buffer.from(luma), Buffer.alloc(luma.length / 2, 128)]),
  );
}

test('check 10 an approved applicant gets the mode switch and a store QR, sells with it, and is settled', async ({
  page,
  user,
  world,
  newPage,
}) => {
  test.slow();
  const account = await user.addAccount();
  const before = await world.bankBalance(account);

  await page.goto('/merchant-application');
  await page.getByLabel('상호').fill('새봄떡집');
  await page.getByLabel('사업자등록번호').fill('220-81-62517');
  await page.getByRole('radio', { name: '카페·간식' }).click();
  await page.getByRole('radio', { name: '서울' }).click();
  await page.getByLabel('시·군·구').fill('중구');
  await page.getByLabel('상세 주소').fill('시장길 1');
  await press(page, '신청하기');
  await expect(page.getByText('사업자등록증을 첨부해 주세요.')).toBeVisible();
  await expect(page.getByText('사업자등록증 항목을 확인해 주세요.')).toBeVisible();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, '파일 선택')]);
  await chooser.setFiles({
    name: 'licence.png',
    mimeType: 'image/png',
    buffer: await QRCode.toBuffer('licence'),
  });
  await expect(page.getByText('licence.png')).toBeVisible();
  await inspect(page, 'form');
  await press(page, '신청하기');
  await expect(page.getByText('신청서를 심사하고 있어요')).toBeVisible();
  await press(page, '홈으로');
  await expect(page.getByTestId('balance')).toBeVisible();
  await expect(page.getByText('가맹점 모드로 전환')).toBeHidden();

  const office = await newPage();
  await openConsole(office, world, 'applications');
  await press(office, '사업자등록증 보기');
  await expect(office.getByRole('img', { name: '새봄떡집 사업자등록증' })).toBeVisible();
  await inspect(office, 'applications');
  await press(office, '승인');
  await office.getByLabel('위도').fill('37.56');
  await office.getByLabel('경도').fill('126.98');
  await press(office.getByRole('dialog'), '승인');

  await press(page, '가맹점 모드로 전환');
  await expect(page.getByRole('img', { name: '새봄떡집 매장 QR' })).toBeVisible();
  const [saved] = await Promise.all([page.waitForEvent('download'), press(page, 'QR 저장·공유')]);
  await holdUpToCamera(page, await readFile(await saved.path()));

  await openTab(page, '매장 정보');
  await press(page, '행사 추가');
  await page.getByLabel('행사 이름').fill('개업 기념');
  await page.getByLabel('할인율 (%)').fill('10');
  await press(page, '행사 시작하기');
  await expect(page.getByRole('button', { name: '개업 기념 종료' })).toBeVisible();
  await inspect(page, 'info');
  await openTab(page, '홈');

  const customer = await world.signUp();
  await customer.topUp(50_000);
  const phone = await newPage(customer);
  await phone.goto('/pay');
  await expect(phone.getByRole('heading', { name: '새봄떡집' })).toBeVisible();
  await enterAmount(phone, 20_000);
  await press(phone, /18,000원 결제/);
  await enterPassword(phone, customer.password);
  await expect(page.getByRole('status').filter({ hasText: '방금 결제됐어요' })).toContainText(
    '18,000원',
  );
  await inspect(page, 'home');

  await customer.pay((await user.call('GET /me/merchants')).application, 5000);
  await openTab(page, '매출');
  await press(page, /4,500원/);
  await press(page, '결제 취소하기');
  await enterPassword(page, user.password);
  await expect(page.getByText('취소 일시')).toBeVisible();
  expect((await customer.wallet()).balance).toBe(32_000);
  await press(page, '뒤로');
  await inspect(page, 'sales');
  await openTab(page, '정산');
  await press(page, '정산 계좌');
  await page.getByRole('dialog').getByRole('radio').click();
  await expect(page.getByRole('button', { name: /정산 계좌.*국민/ })).toBeVisible();

  await world.advance(DAY_MS);
  const nextMorning = await newPage();
  await openConsole(nextMorning, world, 'settlements');
  await press(nextMorning, '정산 실행');
  await press(nextMorning.getByRole('dialog'), '정산 실행');
  await expect.poll(() => world.bankBalance(account)).toBe(before + 18_000);
  await press(page, /입금 완료/);
  await expect(page.getByText('정산한 결제 1건')).toBeVisible();
  await inspect(page, 'settlement');
});

test.describe(() => {
  test.use({ language: 'en', viewport: { width: 320, height: 640 } });

  test('check 11 staff see live sales and no Settlements tab, until the owner removes them', async ({
    page,
    world,
    newPage,
  }) => {
    const [shop, staff, customer] = [
      await world.addShop(),
      await world.signUp(),
      await world.signUp(),
    ];
    await signIn(page, shop.owner);
    await page.goto('/merchant');
    await expect(page.getByRole('tab', { name: 'Settlements' })).toBeVisible();
    await openTab(page, 'Employees');
    await page.getByLabel('Mobile number').fill(staff.phone);
    await press(page, 'Invite');
    await expect(page.getByRole('button', { name: /^Remove/ })).toBeVisible();
    await inspect(page, 'employees');

    const till = await newPage(staff);
    await till.goto('/');
    await press(till, 'Switch to Merchant Mode');
    await expect(till.getByRole('tablist', { name: 'Merchant Mode' }).getByRole('tab')).toHaveText([
      /Home/,
      /Sales/,
    ]);
    await customer.topUp(10_000);
    await customer.pay(shop, 100);
    await expect(till.getByRole('status').filter({ hasText: 'Just paid' })).toContainText('₩100');
    await inspect(till, 'staff');
    // A till that hears nothing more must not go on showing an old payment as new.
    await till.context().setOffline(true);
    await expect(till.getByText('Last payment')).toBeVisible();
    await till.context().setOffline(false);

    await press(page, /^Remove/);
    await press(page.getByRole('dialog'), 'Remove');
    await expect(till.getByText('Merchant Mode is not available')).toBeVisible();
  });
});

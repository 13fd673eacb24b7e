import type { Page } from '@playwright/test';
import { signInOperator } from '@voucher/sandbox/client/operator';
import type { World } from '@voucher/sandbox/testing/world';

/** Signs a new operator in through the form, at `path` under /console. Gives their API client. */
export async function openConsole(page: Page, world: World, path = '') {
  const operator = await signInOperator(world);
  await page.goto(`/console/${path}`);
  await page.getByLabel(/^(아이디|Username)$/).fill(operator.username);
  await page.getByLabel(/^(비밀번호|Password)$/).fill(operator.password);
  await page.keyboard.press('Enter');
  await page.getByRole('navigation').waitFor();
  return operator;
}

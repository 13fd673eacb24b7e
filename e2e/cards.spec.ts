import { expect, expectAccessible, screenshot, test } from './support/fixtures';
import { enterPassword } from './support/prompt';

test.use({ demoData: true, language: 'en' });

test('a card pays at the terminal, shows under Offline, and stops when it is off or deleted', async ({
  page,
  user,
  newPage,
}) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const terminal = (await newPage()).getByRole('region', { name: 'Card terminal' });
  const answer = terminal.getByRole('status').last();
  async function charge(price: string, expected: string) {
    await terminal.getByLabel('Price').fill(price);
    await terminal.getByRole('button', { name: 'Charge the card' }).click();
    await expect(answer).toHaveText(expected);
  }
  await user.topUp(10_000);
  await terminal.page().goto('/sandbox/');
  await terminal.getByLabel('Shop').selectOption({ label: '중앙떡집 (데모)' });

  await page.goto('/settings');
  await button('Payment cards').click();
  await expect(page.getByText('No cards yet')).toBeVisible();
  await button('Add a card').click();
  await page.getByLabel('Card number').fill('9999 0000 1111 2229');
  await button('Add this card').click();
  await expect(page.getByText('That is not a card number')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'card-add');
  await page.getByLabel('Card number').fill('9999-0000-1111-2228');
  await button('Add this card').click();
  await enterPassword(page, user.password);
  const card = page.getByRole('switch', { name: /Card \*{4}2228/ });
  await expect(card).toBeChecked();
  await screenshot(page, 'cards');

  await charge('3000', 'Approved: ₩3,000');
  await charge('2000', 'Approved: ₩2,000');
  await terminal.getByRole('button', { name: 'Reverse' }).click();
  await expect(answer).toHaveText('Reversed');

  await card.click();
  await expect(card).not.toBeChecked();
  await charge('1000', 'Declined: the card is off');
  await button('Delete Card ****2228').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No cards yet')).toBeVisible();
  await charge('1000', 'Declined: unknown card');
  expect((await user.wallet()).balance).toBe(7000);

  await page.goto('/history');
  await page.getByRole('radio', { name: 'Offline' }).click();
  await expect(page.getByRole('button', { name: /₩/ })).toHaveText([
    /중앙떡집.*Card.*Cancelled.*₩2,000/,
    /중앙떡집.*Card.*−₩3,000/,
  ]);
  await page.getByRole('radio', { name: 'Online' }).click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
});

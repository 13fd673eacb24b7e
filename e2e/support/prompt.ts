import type { Locator, Page } from '@playwright/test';

async function tapKeys(keypad: Page | Locator, digits: string) {
  for (const digit of digits)
    await keypad.getByRole('button', { name: digit, exact: true }).click();
}

/** On the auth prompt, or on a sign-in step. */
export async function enterPassword(page: Page, password: string) {
  await tapKeys(page.getByTestId('password-pad').last(), password);
}

export async function enterAmount(page: Page, won: number) {
  await tapKeys(page, String(won));
}

/** `pattern` is its nodes in order, numbered like a phone's keys. */
export async function drawPattern(page: Page, pattern: string) {
  const canvas = page.getByTestId('pattern-canvas');
  // Waits for the sheet to stop sliding.
  await canvas.hover();
  const { x, y, width } = await canvas.boundingBox();
  for (const [index, node] of [...pattern].entries()) {
    const [column, row] = [(Number(node) - 1) % 3, Math.floor((Number(node) - 1) / 3)];
    await page.mouse.move(x + ((column + 0.5) * width) / 3, y + ((row + 0.5) * width) / 3, {
      steps: 4,
    });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

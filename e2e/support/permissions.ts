import type { Page } from '@playwright/test';

/** As if the user had pressed Block. Playwright itself can only grant. */
export async function denyPermissions(page: Page, names: string[]) {
  const session = await page.context().newCDPSession(page);
  const { browserContextId } = (await session.send('Target.getTargetInfo')).targetInfo;
  for (const name of names)
    await session.send('Browser.setPermission', {
      permission: { name },
      setting: 'denied',
      browserContextId,
    });
}

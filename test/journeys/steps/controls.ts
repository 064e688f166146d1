import { expect, type Page } from '@playwright/test';

/** Presses the button whose name holds `name`. */
export function press(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

/** Presses the button that closes the open sheet or dialog, and waits until that is gone. */
export async function answer(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

import { expect, type Page } from '@playwright/test';

/** Presses the button whose name holds `name`. */
export function press(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

/** Presses a button of the open sheet or dialog. */
export function choose(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Presses the button that closes the open sheet or dialog, and waits until that is gone. */
export async function answer(page: Page, name: string) {
  await choose(page, name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

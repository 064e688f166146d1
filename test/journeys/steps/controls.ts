import { expect, type Locator, type Page } from '@playwright/test';

/**
 * Waits until `target` is one element, and clicks it. A plain click fails at once if there are two,
 * as there can be while one screen, sheet or row gives way to another.
 */
export async function tap(target: Locator) {
  await expect(target).toHaveCount(1);
  await target.click();
}

/** Waits until `text` shows in one place. A sheet that is fading out may repeat it until then. */
export function expectShown(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true })).toHaveCount(1);
}

/** Presses the button whose name holds `name`. */
export function press(page: Page, name: string | RegExp) {
  return tap(page.getByRole('button', { name }));
}

/** Presses a button of the open sheet or dialog. */
export function choose(page: Page, name: string) {
  return tap(page.getByRole('dialog').getByRole('button', { name, exact: true }));
}

/** Presses the button that closes the open sheet or dialog, and waits until that is gone. */
export async function answer(page: Page, name: string) {
  await choose(page, name);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** A toast that is still sliding in can come between the two halves of a click on what it covers. */
export function dismiss(page: Page, toast: string | RegExp) {
  return tap(page.getByRole('status').getByText(toast));
}

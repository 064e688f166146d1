import type { Locator, Page } from '@playwright/test';
import { expect } from '../support';
import { choose, tap } from './controls';

export const chatRow = (page: Page, title: string) => page.getByRole('button', { name: title });

export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message' });

export const sendButton = (page: Page) => page.getByRole('button', { name: 'Send', exact: true });

export const messageRow = (page: Page, text: string) =>
  page.getByTestId('message').filter({ has: page.getByText(text, { exact: true }) });

export async function openChat(page: Page, title: string) {
  await tap(chatRow(page, title));
  await expect(page.getByRole('heading', { name: title })).toHaveCount(1);
}

export async function send(page: Page, text: string) {
  await composer(page).fill(text);
  await tap(sendButton(page));
}

/** From top to bottom of the screen. A list recycles its rows, so the page's order is another. */
export function expectRows(list: Locator, texts: string[]) {
  const shown = () =>
    list.evaluateAll(rows =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(row => row.textContent)
    );
  return expect.poll(shown).toEqual(texts.map(text => expect.stringContaining(text)));
}

export function expectMessages(page: Page, texts: string[]) {
  return expectRows(page.getByTestId('message'), texts);
}

export function expectStatus(page: Page, text: string, status: string) {
  return expect(messageRow(page, text).getByRole('button', { name: status })).toHaveCount(1);
}

export async function chooseAlerts(page: Page, level: string) {
  await tap(page.getByRole('button', { name: /^Alerts/ }));
  await page.getByRole('radio', { name: new RegExp(`^${level}`) }).click();
}

export async function chooseFromMenu(page: Page, text: string, action: string) {
  await tap(messageRow(page, text).getByText(text, { exact: true }));
  await choose(page, action);
}

import { expect, type Phone } from '../support';
import { press } from './controls';
import { openNearby } from './pulses';

export async function openPeople(phone: Phone) {
  await openNearby(phone);
  await phone.page.getByRole('tab', { name: 'People' }).click();
}

export async function completeIntro({ page }: Phone) {
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
  await press(page, 'Continue');
}

/** Somebody's card in People, or their wave in Waves. */
export function cardOf({ page }: Phone, name: string) {
  return page.getByRole('group', { name, exact: true });
}

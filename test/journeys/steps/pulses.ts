import { startPulse } from '../../server/pulses';
import { expect, TOWN_CENTRE, type Member, type Phone } from '../support';
import { send } from './chat';
import { expectShown, tap } from './controls';

/** Starts a pulse through the API, at the town's centre unless told otherwise. */
export function startInTown(creator: Member, input: Parameters<typeof startPulse>[1] = {}) {
  return startPulse(creator, { ...TOWN_CENTRE, ...input });
}

export function openNearby({ page }: Phone) {
  return page.getByRole('tab', { name: 'Pulse Around Me' }).click();
}

/** A pulse's card in the nearby list, or its row in Chats. */
export function pulseButton({ page }: Phone, title = 'Taco truck queue') {
  return page.getByRole('button', { name: title });
}

export async function joinFromNearby(phone: Phone, title?: string) {
  await tap(pulseButton(phone, title));
  await press(phone, 'Join');
  await expect(phone.page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  // The sheet repeats the pulse's words until it has slid away.
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

export function press({ page }: Phone, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function write({ page }: Phone, text: string) {
  return send(page, text);
}

export function expectText({ page }: Phone, text: string | RegExp) {
  return expectShown(page, text);
}

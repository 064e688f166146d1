import { Button, Sheet, TextField } from '@hereabouts/design';
import { expect, it, vi } from 'vitest';
import { page, userEvent } from 'vitest/browser';
import { renderThemed } from '../../../test/components/renderThemed';
import { releaseFocusFromClosingModals } from './releaseFocus';

it('lets typing and a press through while a sheet is still closing', async () => {
  releaseFocusFromClosingModals();
  const send = vi.fn();
  const screenWith = (sheet: boolean) => (
    <>
      <TextField label="Message" />
      <Button label="Send" onPress={send} />
      <Sheet visible={sheet} title="Plan" closeLabel="Close" onClose={vi.fn()} />
    </>
  );
  const screen = await renderThemed(screenWith(true));
  await expect.element(page.getByRole('dialog')).toBeVisible();
  // Draws the closing out.
  window.addEventListener('animationend', event => event.stopPropagation(), true);
  await screen.rerender(screenWith(false));

  await userEvent.type(page.getByLabelText('Message'), 'Hi');
  await page.getByLabelText('Send').click();

  await expect.element(page.getByLabelText('Message')).toHaveValue('Hi');
  expect(send).toHaveBeenCalledOnce();
});

import { StrictMode, type ComponentProps } from 'react';
import { expect, it, onTestFinished, vi } from 'vitest';
import { page, userEvent } from 'vitest/browser';
import { closeOverlays, Dialog, Sheet, Text, TextField } from '..';
import { renderThemed } from '../../../../test/components/renderThemed';

const sheet = page.getByRole('dialog', { name: 'Plan' });
const dialog = page.getByRole('dialog', { name: 'Discard it?' });
const isScrimExposed = () => document.elementFromPoint(20, 20).hasAttribute('tabindex');

function Plan(props: Partial<ComponentProps<typeof Sheet>>) {
  return <Sheet visible title="Plan" closeLabel="Close" onClose={vi.fn()} {...props} />;
}

function Confirm(props: Partial<ComponentProps<typeof Dialog>>) {
  return (
    <Dialog
      visible
      title="Discard it?"
      confirmLabel="Discard"
      cancelLabel="Keep"
      onConfirm={vi.fn()}
      onCancel={vi.fn()}
      {...props}
    />
  );
}

function siblings(planning: boolean, confirming: boolean) {
  return (
    <StrictMode>
      <Plan visible={planning} />
      <Confirm visible={confirming} />
    </StrictMode>
  );
}

it('asks to close a sheet from its button, the scrim, the back key and a pull', async () => {
  const onClose = vi.fn();
  await renderThemed(
    <Plan onClose={onClose}>
      <Text style={{ marginTop: 150 }}>North gate</Text>
    </Plan>
  );
  await sheet.getByRole('heading').click();
  expect(onClose).not.toHaveBeenCalled();

  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect.poll(isScrimExposed).toBe(true);
  await sheet.click({ position: { x: 20, y: 20 } });
  await userEvent.keyboard('{Escape}');
  await userEvent.dragAndDrop(sheet.getByRole('heading'), sheet.getByText('North gate'));
  expect(onClose).toHaveBeenCalledTimes(4);
});

it('never has two siblings on screen, and brings back the one that stepped aside', async () => {
  let most = 0;
  const observer = new MutationObserver(() => {
    most = Math.max(most, document.querySelectorAll('h2').length);
  });
  observer.observe(document.body, { childList: true, subtree: true });
  onTestFinished(() => observer.disconnect());

  const screen = await renderThemed(siblings(true, false));
  await expect.element(sheet).toBeVisible();
  await screen.rerender(siblings(true, true));
  await expect.element(dialog).toBeVisible();
  await screen.rerender(siblings(true, false));
  await expect.element(sheet).toBeVisible();
  await screen.rerender(siblings(false, true));
  await expect.element(dialog).toBeVisible();
  expect(most).toBe(1);
});

it('shows the later of two siblings opened at once', async () => {
  await renderThemed(siblings(true, true));
  await expect.element(dialog).toBeVisible();
  await expect.element(page.getByText('Plan')).not.toBeInTheDocument();
});

it('reopens a sheet that was still closing', async () => {
  const onClose = vi.fn();
  const screen = await renderThemed(<Plan />);
  await screen.rerender(<Plan visible={false} />);
  await screen.rerender(<Plan onClose={onClose} />);
  await sheet.getByRole('button', { name: 'Close' }).click();
  expect(onClose).toHaveBeenCalledOnce();
});

it('offers nothing to screen readers while it fades out', async () => {
  const screen = await renderThemed(<Plan />);
  await expect.element(sheet.getByRole('button', { name: 'Close' })).toBeVisible();
  await screen.rerender(<Plan visible={false} />);
  expect(page.getByRole('button', { name: 'Close' }).elements()).toEqual([]);
});

it('gives way when an open sheet is unmounted', async () => {
  const screen = await renderThemed(<Plan />);
  await screen.rerender(<Confirm />);
  await expect.element(dialog).toBeVisible();
});

it('keeps typed text beneath a nested dialog, and closes both together', async () => {
  const onClosed = vi.fn();
  const nested = (planning: boolean, confirming: boolean) => (
    <Plan visible={planning} onClosed={onClosed}>
      <TextField label="Place" />
      <Confirm visible={confirming} />
    </Plan>
  );
  const screen = await renderThemed(nested(true, false));
  await page.getByLabelText('Place').fill('North gate');
  await screen.rerender(nested(true, true));
  await expect.element(dialog).toBeVisible();
  await expect.element(page.getByLabelText('Place')).toHaveValue('North gate');

  await screen.rerender(nested(false, false));
  await expect.element(page.getByLabelText('Place')).not.toBeInTheDocument();
  await expect.poll(() => onClosed).toHaveBeenCalledOnce();
});

it('cannot be dismissed while its action runs', async () => {
  const onCancel = vi.fn();
  await renderThemed(<Confirm busy onCancel={onCancel} />);
  await dialog.click({ position: { x: 5, y: 5 } });
  await userEvent.keyboard('{Escape}');
  await expect.element(dialog.getByRole('button', { name: 'Keep' })).toBeDisabled();
  expect(onCancel).not.toHaveBeenCalled();
});

it('keeps its buttons and its error in view beneath a long text', async () => {
  await renderThemed(<Confirm body={'It will be gone. '.repeat(200)} error="No connection" />);
  await expect.element(dialog.getByText('No connection')).toBeInViewport();
  await expect.element(dialog.getByRole('button', { name: 'Keep' })).toBeInViewport();
});

it('goes on to the next overlay when a dismissal is never reported', async () => {
  const screen = await renderThemed(siblings(true, false));
  await expect.element(sheet).toBeVisible();
  const swallow = (event: Event) => {
    if ((event.target as Element).textContent.includes('Plan')) event.stopPropagation();
  };
  window.addEventListener('animationend', swallow, true);
  onTestFinished(() => window.removeEventListener('animationend', swallow, true));

  await screen.rerender(siblings(false, true));

  await expect.element(dialog).toBeVisible();
  await expect.element(page.getByText('Plan')).not.toBeInTheDocument();
});

it('asks open overlays to close, also one that has stepped aside', async () => {
  const [onClose, onCancel, onClosedOne] = [vi.fn(), vi.fn(), vi.fn()];
  await renderThemed(
    <>
      <Plan visible={false} onClose={onClosedOne} />
      <Plan onClose={onClose} />
      <Confirm onCancel={onCancel} />
    </>
  );
  await expect.element(dialog).toBeVisible();

  closeOverlays();

  expect([onClose, onCancel, onClosedOne].map(({ mock }) => mock.calls.length)).toEqual([1, 1, 0]);
});

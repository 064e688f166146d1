import { expect, it, onTestFinished, vi } from 'vitest';
import { page, type Locator } from 'vitest/browser';
import { Banner, Button, IconButton, ListRow } from '..';
import { renderThemed } from '../../../../test/components/renderThemed';

const boxOf = (locator: Locator) => locator.element().getBoundingClientRect();

// A browser has no text scale, so a window this narrow stands for a small phone at 150%.
it.each([
  ['row', ListRow],
  ['banner', Banner],
])('drops a button beneath the words of a cramped %s, but not an icon', async (_, Row) => {
  await page.viewport(220, 600);
  onTestFinished(() => page.viewport(390, 844));
  await renderThemed(
    <>
      <Row title="Conversations" trailing={<Button label="Catch up" onPress={vi.fn()} />} />
      <Row
        title="Notifications"
        trailing={<IconButton icon="close" label="Close" onPress={vi.fn()} />}
      />
    </>
  );

  const words = boxOf(page.getByText('Conversations'));
  expect(words.height).toBe(20);
  expect(boxOf(page.getByLabelText('Catch up')).top).toBeGreaterThan(words.bottom);
  expect(boxOf(page.getByLabelText('Close')).top).toBeLessThan(
    boxOf(page.getByText('Notifications')).top
  );
});

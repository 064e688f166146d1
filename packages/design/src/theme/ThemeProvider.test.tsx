import { expect, it } from 'vitest';
import { renderThemed } from '../../../../test/components/renderThemed';
import { Text } from '../text/Text';
import { drainedPalettes, palettes } from '../tokens/colors';
import { ThemeProvider } from './ThemeProvider';

it('lets an inner provider change the scheme, or drain the one it inherits', async () => {
  const screen = await renderThemed(
    <>
      <Text tone="accent">Chats</Text>
      <ThemeProvider scheme="dark">
        <Text tone="accent">Call</Text>
        <ThemeProvider drained>
          <Text tone="accent">Faded</Text>
        </ThemeProvider>
      </ThemeProvider>
    </>
  );
  await expect.element(screen.getByText('Chats')).toHaveStyle({ color: palettes.light.accent });
  await expect.element(screen.getByText('Call')).toHaveStyle({ color: palettes.dark.accent });
  await expect
    .element(screen.getByText('Faded'))
    .toHaveStyle({ color: drainedPalettes.dark.accent });
});

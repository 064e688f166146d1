import { Text } from '@hereabouts/design';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { expect, it, vi } from 'vitest';
import { myAccount } from '../../../../test/chat/builders';
import { renderThemed } from '../../../../test/components/renderThemed';
import { createSignal } from '../api/signal';
import { ServicesContext } from '../core/services/services';
import { followMe, useMe } from './me';
import { MeProvider } from './MeProvider';

const Visibility = () => <Text>{useMe().pulseVisibility}</Text>;

it('does not let a slow answer undo a change made on my other phone', async () => {
  const slow = Promise.withResolvers();
  const api = { call: vi.fn().mockResolvedValueOnce(myAccount).mockReturnValueOnce(slow.promise) };
  const updates = createSignal<object>();
  const socket = { on: (_, handler) => updates.subscribe(handler) };
  const queryClient = new QueryClient();
  followMe({ api, socket, queryClient }, vi.fn());
  const screen = await renderThemed(
    <ServicesContext value={{ api, socket, queryClient }}>
      <QueryClientProvider client={queryClient}>
        <MeProvider>
          <Visibility />
        </MeProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
  await expect.element(screen.getByText('alias')).toBeVisible();

  const refreshed = queryClient.refetchQueries();
  updates.emit({ me: { ...myAccount, pulseVisibility: 'named' } });
  slow.resolve(myAccount);
  await refreshed;

  expect(queryClient.getQueryData(['me'])).toMatchObject({ pulseVisibility: 'named' });
});

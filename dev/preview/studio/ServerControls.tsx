import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hereabouts/contracts';
import { Chip, ChipGroup, Text } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { formatDuration } from '../../../apps/mobile/src/core/text/time';
import { devEndpoints } from '../../server/endpoints';
import { townEndpoints } from '../../town/endpoints';
import { devApi } from '../devApi';
import { Group } from './Group';
import { useTownStatus } from './useTownStatus';

/** Pressed from 1 h 30 min downwards, they take a fresh pulse through each stage of its life. */
const STEPS_MS = [MINUTE_MS, 5 * MINUTE_MS, 25 * MINUTE_MS, 1.5 * HOUR_MS, DAY_MS];

export function ServerControls(): ReactElement {
  const status = useTownStatus();
  const change = useMutation({
    mutationFn: (request: () => Promise<unknown>) => request(),
    onSuccess: () => status.refetch(),
  });
  const aheadMs = status.data?.clockOffsetMs;

  return (
    <Group
      title="Server clock"
      status={aheadMs ? `${formatDuration(aheadMs)} ahead` : 'Real time'}
      error={status.isError ? 'The dev server is not answering.' : change.error?.message}
    >
      <ChipGroup>
        {STEPS_MS.map(advanceMs => (
          <Chip
            key={advanceMs}
            label={`+${formatDuration(advanceMs)}`}
            disabled={change.isPending}
            onPress={() =>
              change.mutate(() => devApi.call(devEndpoints.advanceClock, { body: { advanceMs } }))
            }
          />
        ))}
        <Chip
          label="Top up the town"
          icon="refresh"
          disabled={change.isPending}
          onPress={() => change.mutate(() => devApi.call(townEndpoints.topUp))}
        />
      </ChipGroup>
      {status.data?.aiCanned && (
        <Text variant="meta" tone="muted">
          AI is canned. Set AI_BASE_URL and AI_MODEL to use a model.
        </Text>
      )}
    </Group>
  );
}

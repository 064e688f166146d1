import { waveEndpoints, type Wave } from '@hereabouts/contracts';
import { Button, ListRow } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeLeft } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { formatDuration } from '../../core/text/time';
import { PersonAvatar } from '../../people/PersonAvatar';
import { usePatchStatus } from '../queries';

interface SentWaveProps {
  wave: Wave;
}

export function SentWave({ wave: { id, person, lapsesAt } }: SentWaveProps): ReactElement {
  const { t } = useTranslation('meet');
  const { api } = useServices();
  const patch = usePatchStatus();
  const msLeft = useTimeLeft(Date.parse(lapsesAt));
  const withdraw = useMutation({
    mutationFn: () => api.call(waveEndpoints.withdraw, { params: { id } }),
    onSuccess: () => patch(({ sent }) => ({ sent: sent.filter(other => other.id !== id) })),
  });
  return (
    <ListRow
      strong
      leading={<PersonAvatar person={person} size={40} />}
      title={person.name}
      subtitle={t('waves.lapses', { time: formatDuration(msLeft) })}
      trailing={
        <Button
          size="small"
          variant="secondary"
          label={t('waves.withdraw')}
          aria-label={t('waves.withdrawFrom', { name: person.name })}
          loading={withdraw.isPending}
          onPress={withdraw.mutate}
        />
      }
    />
  );
}

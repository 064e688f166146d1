import type { Wave } from '@hereabouts/contracts';
import { ListRow } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeLeft } from '../../core/services/hooks';
import { formatDuration } from '../../core/text/time';
import { PersonAvatar } from '../../people/PersonAvatar';

interface SentWaveProps {
  wave: Wave;
}

export function SentWave({ wave: { person, lapsesAt } }: SentWaveProps): ReactElement {
  const { t } = useTranslation('meet');
  const msLeft = useTimeLeft(Date.parse(lapsesAt));
  return (
    <ListRow
      strong
      leading={<PersonAvatar person={person} size={40} />}
      title={person.name}
      subtitle={t('waves.lapses', { time: formatDuration(msLeft) })}
    />
  );
}

import { Sheet } from '@hereabouts/design';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../core/ui/QueryState';
import { Intro } from '../Intro';
import { useMeetStatus } from '../queries';
import { WaveForm } from './WaveForm';
import { WavesOffBanner } from './WavesOffBanner';
import { WaveAtContext, type Addressee } from './waving';

/** Holds the wave sheet, which begins with the intro for someone who has not completed it. */
export function WaveProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation(['meet', 'common']);
  const status = useMeetStatus();
  const [addressee, setAddressee] = useState<Addressee | null>(null);
  const close = (): void => setAddressee(null);
  return (
    <WaveAtContext value={setAddressee}>
      {children}
      <Sheet
        visible={addressee !== null}
        title={t('steps.strangers.full', { name: addressee?.person.name ?? '' })}
        subtitle={t('wave.as', { name: addressee?.me.name ?? '' })}
        closeLabel={t('common:close')}
        onClose={close}
      >
        {addressee && (
          <QueryState compact query={status}>
            {({ introduced, wavesOn }) => {
              if (!introduced) return <Intro seenAs="pulse" />;
              return wavesOn ? <WaveForm {...addressee} onSent={close} /> : <WavesOffBanner />;
            }}
          </QueryState>
        )}
      </Sheet>
    </WaveAtContext>
  );
}

import { Sheet, SwitchRow } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Intro } from '../Intro';
import { useMeetStatus, useSetWaves } from '../queries';

export function WavesSetting(): ReactElement {
  const { t } = useTranslation(['meet', 'common']);
  const status = useMeetStatus().data;
  const setWaves = useSetWaves();
  const [introducing, setIntroducing] = useState(false);
  const close = (): void => setIntroducing(false);
  return (
    <>
      <SwitchRow
        icon="hand-wave-outline"
        title={t('waves.title')}
        subtitle={t(status ? 'waves.setting' : 'waves.settingUnknown')}
        disabled={!status}
        value={(setWaves.isPending ? setWaves.variables : status)?.wavesOn ?? false}
        onValueChange={wavesOn =>
          status?.introduced ? setWaves.mutate({ wavesOn }) : setIntroducing(true)
        }
      />
      <Sheet
        visible={introducing}
        title={t('intro.title')}
        closeLabel={t('common:close')}
        onClose={close}
      >
        <Intro seenAs="pulse" onDone={close} />
      </Sheet>
    </>
  );
}

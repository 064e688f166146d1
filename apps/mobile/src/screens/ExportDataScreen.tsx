import { exportEndpoints } from '@hereabouts/contracts';
import { Button, Screen } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../core/services/services';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { Points } from '../settings/Points';

const TOPICS = [
  ['contents', 'folder-zip-outline'],
  ['others', 'account-multiple-outline'],
  ['care', 'lock-outline'],
] as const;

export function ExportDataScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { api, device } = useServices();
  const download = useMutation({
    async mutationFn() {
      const { path } = await api.call(exportEndpoints.create);
      await device.openUrl(api.url(path));
    },
  });
  return (
    <Screen
      scroll
      header={<ScreenHeader title={t('export.title')} />}
      footer={
        <Button
          icon="tray-arrow-down"
          label={t('export.action')}
          loading={download.isPending}
          onPress={() => download.mutate()}
        />
      }
    >
      <Points
        points={TOPICS.map(([topic, icon]) => ({
          icon,
          ...t(`export.${topic}`, { returnObjects: true }),
        }))}
      />
    </Screen>
  );
}

import { Screen } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../core/ui/QueryState';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { PulseEditor } from '../pulses/hosts/PulseEditor';
import { usePulse } from '../pulses/queries';
import type { ScreenProps } from '../routes';

export function PulseEditorScreen({ route, navigation }: ScreenProps<'PulseEditor'>): ReactElement {
  const { t } = useTranslation('board');
  const query = usePulse(route.params.conversationId);
  const header = <ScreenHeader dismiss="close" title={t('edit.title')} />;
  return query.data ? (
    <PulseEditor
      pulse={query.data}
      header={header}
      onSaved={() => navigation.popTo('PulseInfo', route.params)}
    />
  ) : (
    <Screen header={header}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

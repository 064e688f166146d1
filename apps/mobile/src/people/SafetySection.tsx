import { ListRow, Section } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockDialog } from './BlockDialog';
import { useBlockOn, useUnblock } from './blocks';
import { ReportSheet } from './ReportSheet';

interface SafetySectionProps {
  userId: string;
  name: string;
}

/** Block or unblock, and report, for somebody known by name. */
export function SafetySection({ userId, name }: SafetySectionProps): ReactElement {
  const { t } = useTranslation('people');
  const block = useBlockOn(userId);
  const unblock = useUnblock();
  const [asking, setAsking] = useState<'block' | 'report'>();
  const close = (): void => setAsking(undefined);

  return (
    <Section>
      <ListRow
        icon="cancel"
        danger={!block}
        title={t(block ? 'unblock.action' : 'block.action')}
        disabled={unblock.isPending}
        onPress={() => (block ? unblock.mutate(block) : setAsking('block'))}
      />
      <ListRow
        danger
        icon="flag-outline"
        title={t('report.action')}
        onPress={() => setAsking('report')}
      />
      <BlockDialog target={asking === 'block' ? { userId } : null} name={name} onClose={close} />
      <ReportSheet
        target={asking === 'report' ? { kind: 'user', userId } : null}
        accused={{ id: userId, userId, name, kind: 'named' }}
        onClose={close}
      />
    </Section>
  );
}

import { ALERT_LEVELS, alertLevelOf, kindPolicies, type AlertLevel } from '@hereabouts/contracts';
import { ChoiceRow, ListRow, Section, Sheet, type IconName } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from './ChatContext';
import type { ConversationProps } from './extension';

const ICONS: Record<AlertLevel, IconName> = {
  all: 'bell-outline',
  mentions: 'at',
  none: 'bell-off-outline',
};

/** Shows which of a conversation's messages alert me, and opens the choice. */
export function AlertsRow({ conversation }: ConversationProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { changes } = useChat();
  const [choosing, setChoosing] = useState(false);
  const current = alertLevelOf(conversation);
  const { allowsPins, fadesWhenQuiet } = kindPolicies[conversation.kind];
  const hints: Partial<Record<AlertLevel, string>> = {
    mentions: allowsPins ? t('alerts.pinsToo') : undefined,
    none: fadesWhenQuiet ? t('alerts.noWarning') : undefined,
  };

  function choose(alerts: AlertLevel): void {
    changes.add({ kind: 'alerts', conversationId: conversation.id, alerts });
    setChoosing(false);
  }

  return (
    <>
      <ListRow
        chevron
        icon={ICONS[current]}
        title={t('alerts.title')}
        value={t(`alerts.${current}`)}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        visible={choosing}
        title={t('alerts.title')}
        subtitle={t('alerts.hint')}
        closeLabel={t('common:close')}
        onClose={() => setChoosing(false)}
      >
        <Section role="radiogroup">
          {ALERT_LEVELS.map(level => (
            <ChoiceRow
              key={level}
              icon={ICONS[level]}
              title={t(`alerts.${level}`)}
              subtitle={hints[level]}
              selected={level === current}
              onPress={() => choose(level)}
            />
          ))}
        </Section>
      </Sheet>
    </>
  );
}

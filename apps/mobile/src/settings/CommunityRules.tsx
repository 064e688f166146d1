import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Points } from './Points';

const RULES = [
  ['kind', 'hand-heart-outline'],
  ['private', 'incognito'],
  ['honest', 'bullhorn-outline'],
  ['safe', 'shield-check-outline'],
] as const;

interface CommunityRulesProps {
  /** Only the headlines. */
  brief?: boolean;
}

export function CommunityRules({ brief = false }: CommunityRulesProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Points
      points={RULES.map(([rule, icon]) => ({
        icon,
        title: t(`rules.${rule}.title`),
        body: brief ? undefined : t(`rules.${rule}.body`),
      }))}
    />
  );
}

import { ChoiceRow, Section } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../core/services/hooks';
import { useServices } from '../core/services/services';
import { SheetRow } from './SheetRow';

const OPTIONS = [
  ['system', 'cellphone'],
  ['light', 'white-balance-sunny'],
  ['dark', 'weather-night'],
] as const;

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { preferences } = useServices();
  const chosen = usePreferences().appearance;
  return (
    <SheetRow
      icon="theme-light-dark"
      title={t('appearance.title')}
      value={t(`appearance.${chosen}`)}
    >
      <Section role="radiogroup">
        {OPTIONS.map(([appearance, icon]) => (
          <ChoiceRow
            key={appearance}
            icon={icon}
            title={t(`appearance.${appearance}`)}
            selected={appearance === chosen}
            onPress={() => preferences.setState({ appearance })}
          />
        ))}
      </Section>
    </SheetRow>
  );
}

import { Button, pinnedTextScale, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { LegalLinks } from './LegalLinks';

interface AgreementProps {
  error: unknown;
  saving: boolean;
  onAgree: () => void;
}

/** The footer whose button accepts the rules and the terms of use. */
export function Agreement({ error, saving, onAgree }: AgreementProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <>
      <ErrorBanner error={error} />
      <Text variant="meta" tone="muted" align="center" maxFontSizeMultiplier={pinnedTextScale}>
        {t('setup.agreement')}
      </Text>
      <LegalLinks />
      <Button label={t('setup.finish')} loading={saving} onPress={onAgree} />
    </>
  );
}

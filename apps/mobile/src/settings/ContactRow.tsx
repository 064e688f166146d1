import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OperatorContact } from '../core/ui/OperatorContact';
import { SheetRow } from './SheetRow';

export function ContactRow(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SheetRow icon="email-outline" title={t('contact.title')} footnote={t('contact.footnote')}>
      <OperatorContact />
    </SheetRow>
  );
}

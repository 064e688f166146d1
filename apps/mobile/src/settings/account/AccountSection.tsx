import { ListRow, Section } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../auth/me';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const needsNumber = useMe().deleteAt !== undefined;
  return (
    <Section label={t('section')}>
      <ListRow
        chevron
        icon="cellphone-link"
        title={t('devices.title')}
        onPress={() => navigation.navigate('Devices')}
      />
      <ListRow
        chevron
        icon="phone-outline"
        danger={needsNumber}
        title={t(needsNumber ? 'number.add' : 'number.title')}
        onPress={() => navigation.navigate('ChangeNumber')}
      />
      <ListRow
        chevron
        icon="tray-arrow-down"
        title={t('export.title')}
        onPress={() => navigation.navigate('ExportData')}
      />
    </Section>
  );
}

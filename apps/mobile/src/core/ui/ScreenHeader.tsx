import { Header } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface ScreenHeaderProps extends Omit<ComponentProps<typeof Header>, 'back'> {
  /** `close` suits a form that slid up. */
  dismiss?: 'back' | 'close';
}

/** The header of a screen in the stack, with its way back. */
export function ScreenHeader({ dismiss = 'back', ...header }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const back = { icon: dismiss, label: t(dismiss), onPress: () => navigation.goBack() };
  return <Header {...header} back={back} />;
}

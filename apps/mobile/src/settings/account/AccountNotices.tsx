import { deviceEndpoints, HOUR_MS, type SignInNotice } from '@hereabouts/contracts';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../auth/countries';
import { useMe } from '../../auth/me';
import { useNow } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { formatDate, formatDayAndTime } from '../../core/text/time';
import { QuestionCard } from '../../core/ui/QuestionCard';
import { nameOfDevice, noticesQuery, refreshDevices } from './devices';

/** What the account needs of me, above the chats. Sign-ins are asked about one at a time. */
export function AccountNotices(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { phone, deleteAt } = useMe();
  const notice = useQuery(noticesQuery(useServices())).data?.[0];
  return (
    <>
      {deleteAt && (
        <QuestionCard
          title={t('number.neededTitle')}
          body={t('number.neededBody', { phone: formatPhone(phone), date: formatDate(deleteAt) })}
          answers={[{ label: t('number.add'), onPress: () => navigation.navigate('ChangeNumber') }]}
        />
      )}
      {notice && <SignInCard key={notice.id} {...notice} />}
    </>
  );
}

function SignInCard(notice: SignInNotice): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const services = useServices();
  const time = formatDayAndTime(notice.signedInAt, useNow(HOUR_MS));
  const { mutate, isPending, variables } = useMutation({
    async mutationFn(answer: 'mine' | 'notMine') {
      const params = { id: notice.id };
      if (answer === 'notMine') {
        await services.api.call(deviceEndpoints.signOut, { params });
        navigation.navigate('Devices');
      }
      await services.api.call(deviceEndpoints.dismissNotice, { params });
      refreshDevices(services);
    },
  });
  return (
    <QuestionCard
      title={t('signIn.title')}
      body={`${t('signIn.body', { device: nameOfDevice(notice), time })} ${t('signIn.question')}`}
      answers={(['notMine', 'mine'] as const).map(answer => ({
        variant: answer === 'mine' ? 'secondary' : 'secondaryDanger',
        label: t(`signIn.${answer}`),
        disabled: isPending,
        loading: isPending && variables === answer,
        onPress: () => mutate(answer),
      }))}
    />
  );
}

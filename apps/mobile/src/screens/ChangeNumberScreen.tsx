import { authEndpoints, phoneSpellings, type EndpointInput } from '@hereabouts/contracts';
import { Screen, Text } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, hasErrorCode } from '../api/ApiError';
import { CodeForm } from '../auth/CodeForm';
import { formatPhone } from '../auth/countries';
import { useMe, useMeChange } from '../auth/me';
import { PhoneForm } from '../auth/PhoneForm';
import { useRequestCode } from '../auth/session';
import { showToast } from '../core/feedback/toast';
import { ConfirmRequest } from '../core/ui/ConfirmRequest';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import type { ScreenProps } from '../routes';
import type { SentCode } from '../routes/auth';

type Change = EndpointInput<typeof authEndpoints.changeNumber>['body'];

/** A code that is being asked for, with what has been entered so far. */
interface Step {
  asks: 'currentCode' | 'code';
  sent: SentCode;
  entered: Pick<Change, 'phone'> & Partial<Change>;
  failure?: Error;
}

export function ChangeNumberScreen({ navigation }: ScreenProps<'ChangeNumber'>): ReactElement {
  const { t } = useTranslation('account');
  const me = useMe();
  const current = me.deleteAt ? undefined : me.phone;
  const [steps, setSteps] = useState<Step[]>([]);
  const step = steps.at(-1);
  const goTo = (next: Step): void => setSteps([...steps, next]);
  const [takingOver, setTakingOver] = useState<Change | null>(null);
  const request = useRequestCode();
  const change = useMeChange(
    (api, body: Change) => api.call(authEndpoints.changeNumber, { body }),
    {
      meta: { inlineError: true },
    }
  );

  async function finish(body: Change): Promise<void> {
    await change.mutateAsync(body);
    showToast(t('number.changed', { phone: formatPhone(body.phone) }));
    if (navigation.isFocused()) navigation.goBack();
  }

  /** Asks for the first code that is missing. The server checks the two together, at the end. */
  async function proceed(entered: Step['entered'], failure?: Error): Promise<void> {
    const { phone, code, currentCode } = entered;
    if (current && !currentCode) {
      return goTo({
        asks: 'currentCode',
        sent: await request.mutateAsync(current),
        entered,
        failure,
      });
    }
    if (!code) return goTo({ asks: 'code', sent: await request.mutateAsync(phone), entered });
    try {
      await finish({ phone, code, currentCode });
    } catch (error) {
      if (hasErrorCode(error, 'account_dormant'))
        return setTakingOver({ phone, code, currentCode, takeOver: true });
      if (!(error instanceof ApiError && error.code === 'current_code_wrong')) throw error;
      return proceed({ phone, code }, error);
    }
  }

  return (
    <Screen scroll header={<ScreenHeader title={t(current ? 'number.title' : 'number.add')} />}>
      {step ? (
        <CodeForm
          key={steps.length}
          title={t(`number.${step.asks}`)}
          sent={step.sent}
          earlierFailure={step.failure}
          check={code => proceed({ ...step.entered, [step.asks]: code })}
        />
      ) : (
        <>
          <Text tone="muted">
            {current
              ? t('number.intro', { phone: formatPhone(current) })
              : t('number.introWithout')}
          </Text>
          <PhoneForm
            label={t('number.label')}
            objectTo={phone =>
              current && phoneSpellings(phone).includes(current) ? t('number.same') : undefined
            }
            send={phone => proceed({ phone })}
          />
        </>
      )}
      <ConfirmRequest
        subject={takingOver}
        title={t('number.takeOverTitle')}
        body={t('number.takeOverBody')}
        confirmLabel={t('number.takeOver')}
        request={finish}
        onClose={() => setTakingOver(null)}
      />
    </Screen>
  );
}

import { cleanLine, limits } from '@hereabouts/contracts';
import { Button, Screen, Text, TextField } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../api/ApiError';
import { formatPhone } from '../auth/countries';
import { useVerifyCode } from '../auth/session';
import { errorText } from '../core/feedback/errorText';
import { ConfirmRequest } from '../core/ui/ConfirmRequest';
import { QuestionCard } from '../core/ui/QuestionCard';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import type { ScreenProps } from '../routes';

export function DormantAccountScreen({
  route,
  navigation,
}: ScreenProps<'DormantAccount'>): ReactElement {
  const { t } = useTranslation('account');
  const { phone, code } = route.params;
  const verify = useVerifyCode(phone);
  const [answer, setAnswer] = useState('');
  const [problem, setProblem] = useState<string>();
  const [confirming, setConfirming] = useState(false);

  function edit(text: string): void {
    setAnswer(text);
    setProblem(undefined);
  }

  function submit(): void {
    if (verify.isPending) return;
    if (!cleanLine(answer)) return setProblem(t('dormant.missing'));
    verify.mutate({ code, answer }, { onError: error => setProblem(errorText(error)) });
  }

  return (
    <Screen scroll header={<ScreenHeader title="" />}>
      <Text role="heading" variant="title">
        {t('dormant.title')}
      </Text>
      <Text tone="muted">{t('dormant.body', { phone: formatPhone(phone) })}</Text>
      <TextField
        label={t('dormant.label')}
        hint={t('dormant.hint')}
        value={answer}
        error={problem}
        maxLength={limits.search.queryLength}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={edit}
        onSubmitEditing={submit}
      />
      {hasErrorCode(verify.error, 'code_expired') ? (
        <Button label={t('dormant.newCode')} onPress={() => navigation.goBack()} />
      ) : (
        <Button
          label={t('dormant.open')}
          loading={verify.isPending && !confirming}
          onPress={submit}
        />
      )}
      <QuestionCard
        title={t('afresh.question')}
        body={t('afresh.hint')}
        answers={[
          { variant: 'secondary', label: t('afresh.action'), onPress: () => setConfirming(true) },
        ]}
      />
      <ConfirmRequest
        subject={confirming ? { code, startAfresh: true } : null}
        title={t('afresh.title')}
        body={t('afresh.body')}
        confirmLabel={t('afresh.action')}
        request={attempt => verify.mutateAsync(attempt)}
        onClose={() => setConfirming(false)}
      />
    </Screen>
  );
}

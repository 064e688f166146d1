import { normalizePhone } from '@hereabouts/contracts';
import { Button } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import { isSupportedCountry } from 'libphonenumber-js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../core/feedback/errorText';
import { useServices } from '../core/services/services';
import { unusualLength } from './countries';
import { PhoneField, type PhoneEntry } from './PhoneField';

interface PhoneFormProps {
  label: string;
  /** What is wrong with a well-formed number, if anything is. */
  objectTo?: (phone: string) => string | undefined;
  /** The form shows why it rejected. */
  send: (phone: string) => Promise<void>;
}

/** Takes a number, and questions a doubtful one before a code is sent. */
export function PhoneForm({ label, objectTo, send }: PhoneFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const { region } = useServices().device;
  const [entry, setEntry] = useState<PhoneEntry>({
    country: region && isSupportedCountry(region) ? region : 'US',
    text: '',
  });
  const [problem, setProblem] = useState<string>();
  const [doubtedPhone, setDoubtedPhone] = useState<string>();
  const request = useMutation({ mutationFn: send, meta: { inlineError: true } });

  function edit(next: PhoneEntry): void {
    setEntry(next);
    setProblem(undefined);
    setDoubtedPhone(undefined);
  }

  function submit(): void {
    const phone = normalizePhone(entry.text, entry.country);
    if (!phone) return setProblem(t(entry.text.trim() ? 'welcome.invalid' : 'welcome.missing'));
    const objection = objectTo?.(phone);
    if (objection) return setProblem(objection);
    const doubt = unusualLength(phone);
    if (!doubt) return sendCode(phone);
    setProblem(t(`welcome.${doubt}`));
    setDoubtedPhone(phone);
  }

  function sendCode(phone: string): void {
    if (request.isPending) return;
    setProblem(undefined);
    request.mutate(phone, { onError: error => setProblem(errorText(error)) });
  }

  return (
    <>
      <PhoneField label={label} value={entry} error={problem} onChange={edit} onSubmit={submit} />
      {doubtedPhone && (
        <Button
          variant="secondary"
          label={t('welcome.sendAnyway')}
          onPress={() => sendCode(doubtedPhone)}
        />
      )}
      <Button label={t('welcome.send')} loading={request.isPending} onPress={submit} />
    </>
  );
}

import type { UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { t } from '../../i18n';
import { showError, showToast } from '../feedback/toast';

/** What a form holds: its request, without the id that makes it safe to repeat. */
export type FormFields<Input> = Omit<Input, 'clientId'>;

/** A sentence on what was created, or null if that is what the form asks for. */
type Difference = string | null;

/**
 * Submits a form that creates something. Every try carries the same `clientId`, however the form
 * was changed in between, so the server creates one thing. If a try that seemed to fail had created
 * it, it may differ from the form, and the member is told.
 */
export function useCreateOnce<Input extends { clientId?: string }, Result>(
  { mutateAsync, isSuccess }: UseMutationResult<Result, Error, Input>,
  differenceOf?: (result: Result, fields: FormFields<Input>) => Difference | Promise<Difference>
): (fields: FormFields<Input>, onCreated?: (result: Result) => void) => void {
  const [clientId, setClientId] = useState(() => uuid());
  // A ref, because a second tap can come before the button is drawn as busy.
  const lastTry = useRef<{ clientId: string; failed: boolean }>(null);

  async function tellDifference(result: Result, fields: FormFields<Input>): Promise<void> {
    const created = await differenceOf?.(result, fields);
    if (created) showToast(t('createdEarlier', { created }), 'info');
  }

  return (fields, onCreated) => {
    const isRepeat = lastTry.current?.clientId === clientId;
    if (isSuccess || (isRepeat && !lastTry.current?.failed)) return;
    const thisTry = { clientId, failed: false };
    lastTry.current = thisTry;
    mutateAsync({ ...fields, clientId } as Input, { onSuccess: onCreated }).then(
      result => {
        setClientId(uuid());
        if (isRepeat) tellDifference(result, fields).catch(showError);
      },
      () => (thisTry.failed = true)
    );
  };
}

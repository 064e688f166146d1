import { Dialog } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../feedback/errorText';

interface ConfirmRequestProps<Subject> {
  /** Null keeps the dialog closed. */
  subject: Subject | null;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True unless said otherwise. */
  destructive?: boolean;
  request: (subject: Subject) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before a request that cannot be undone, and stays open to show why it failed. */
export function ConfirmRequest<Subject>({
  subject,
  request,
  onClose,
  ...content
}: ConfirmRequestProps<Subject>): ReactElement {
  const { t } = useTranslation();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: request,
    onSuccess: onClose,
    meta: { inlineError: true },
  });
  return (
    <Dialog
      destructive
      {...content}
      visible={subject !== null}
      cancelLabel={content.cancelLabel ?? t('cancel')}
      busy={isPending}
      error={error ? errorText(error) : undefined}
      onConfirm={() => subject !== null && mutate(subject)}
      onCancel={onClose}
      onClosed={reset}
    />
  );
}

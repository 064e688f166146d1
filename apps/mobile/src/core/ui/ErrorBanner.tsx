import { Banner } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { errorText } from '../feedback/errorText';

interface ErrorBannerProps {
  error: unknown;
}

/** A failure shown in place, as sheets need: toasts appear beneath them. */
export function ErrorBanner({ error }: ErrorBannerProps): ReactElement | null {
  if (!error) return null;
  return <Banner role="alert" tone="danger" icon="alert-circle-outline" title={errorText(error)} />;
}

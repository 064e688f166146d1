import type { Person } from '@hereabouts/contracts';
import { Tag } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { t } from '../i18n';

/** Drawn apart from the name, on a ground of its own, so that no name can pass for it. */
export function HostBadge({ person }: { person: Person }): ReactElement | null {
  return person.host ? <Tag label={t('board:host.badge')} /> : null;
}

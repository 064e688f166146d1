import { Banner, Button, Card, Skeleton, Text } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { QueryState } from '../core/ui/QueryState';
import { useServices } from '../core/services/services';
import { useAbout } from '../core/services/useAbout';
import { SheetRow } from './SheetRow';

interface OperatorContactProps {
  contact: string;
}

function OperatorContact({ contact }: OperatorContactProps): ReactElement {
  const { t } = useTranslation('settings');
  const { device } = useServices();
  const [copied, setCopied] = useState(false);
  const isEmail = z.email().safeParse(contact).success;
  const url = isEmail ? `mailto:${contact}` : z.httpUrl().safeParse(contact).data;
  const open = useMutation({
    mutationFn: (address: string) => device.openUrl(address),
    meta: { inlineError: true },
  });

  function copy(): void {
    device.clipboard.copy(contact);
    setCopied(true);
  }

  return (
    <>
      <Card>
        <Text selectable variant="rowTitle" align="center">
          {contact}
        </Text>
      </Card>
      {open.isError && <Banner role="alert" tone="warning" title={t('contact.cannotOpen')} />}
      {url !== undefined && (
        <Button
          label={t(isEmail ? 'contact.write' : 'contact.open')}
          onPress={() => open.mutate(url)}
        />
      )}
      <Button
        variant="secondary"
        icon={copied ? 'check' : 'content-copy'}
        label={t(copied ? 'contact.copied' : 'contact.copy')}
        onPress={copy}
      />
    </>
  );
}

export function ContactRow(): ReactElement {
  const { t } = useTranslation('settings');
  const about = useAbout();
  return (
    <SheetRow icon="email-outline" title={t('contact.title')} footnote={t('contact.footnote')}>
      <QueryState compact query={about} skeleton={<Skeleton height={54} />}>
        {({ operatorContact }) => <OperatorContact contact={operatorContact} />}
      </QueryState>
    </SheetRow>
  );
}

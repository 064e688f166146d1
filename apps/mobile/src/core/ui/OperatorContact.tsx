import { contactUrl } from '@hereabouts/contracts';
import { Banner, Button, Card, Skeleton, Text } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services';
import { useAbout } from '../services/useAbout';
import { QueryState } from './QueryState';

/** How to reach those who run the server. */
export function OperatorContact(): ReactElement {
  return (
    <QueryState compact query={useAbout()} skeleton={<Skeleton height={54} />}>
      {({ operatorContact }) => <Contact contact={operatorContact} />}
    </QueryState>
  );
}

function Contact({ contact }: { contact: string }): ReactElement {
  const { t } = useTranslation('settings');
  const { device } = useServices();
  const [copied, setCopied] = useState(false);
  const url = contactUrl(contact);
  const isEmail = url?.startsWith('mailto:');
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

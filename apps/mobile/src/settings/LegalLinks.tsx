import { legalPaths, type LegalDocument } from '@hereabouts/contracts';
import {
  Icon,
  ListRow,
  pinnedTextScale,
  Section,
  spacing,
  Text,
  Touchable,
} from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../core/services/services';

const DOCUMENTS = [
  ['terms', 'file-document-outline'],
  ['privacy', 'file-lock-outline'],
  ['childSafety', 'account-child-outline'],
] as const;

/** They open in the browser, since each operator may have their own. */
function useOpenDocument(): (document: LegalDocument) => void {
  const { api, device } = useServices();
  return useMutation({
    mutationFn: (document: LegalDocument) => device.openUrl(api.url(legalPaths[document])),
  }).mutate;
}

/** One quiet line, for the screens of signing up. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation('settings');
  const open = useOpenDocument();
  return (
    <View style={styles.links}>
      {DOCUMENTS.map(([document]) => (
        <Touchable key={document} role="link" style={styles.link} onPress={() => open(document)}>
          <Text variant="meta" tone="accent" maxFontSizeMultiplier={pinnedTextScale}>
            {t(`legal.${document}.short`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function LegalSection(): ReactElement {
  const { t } = useTranslation('settings');
  const open = useOpenDocument();
  return (
    <Section label={t('legal.title')}>
      {DOCUMENTS.map(([document, icon]) => (
        <ListRow
          key={document}
          icon={icon}
          title={t(`legal.${document}.title`)}
          trailing={<Icon name="open-in-new" size={18} tone="muted" />}
          onPress={() => open(document)}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  // The touch targets reach into the gaps around the line.
  links: { flexDirection: 'row', justifyContent: 'center', marginVertical: -spacing.md },
  link: { justifyContent: 'center', paddingHorizontal: spacing.sm },
});

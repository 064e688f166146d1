import { Banner, spacing } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../api/ApiError';
import { ErrorBanner } from '../core/ErrorBanner';

interface PickerFooterProps {
  pickedCount: number;
  error: Error | null;
  children: ReactNode;
}

/** The form beneath a `MemberPicker`, with the reason if those picked could not be added. */
export function PickerFooter({ pickedCount, error, children }: PickerFooterProps): ReactElement {
  const { t } = useTranslation('people');
  return (
    <View style={styles.footer}>
      {hasErrorCode(error, 'contacts_only', 'not_delivered', 'blocked_by_you', 'not_found') ? (
        <Banner
          role="alert"
          tone="danger"
          icon="account-lock-outline"
          title={t('group.cannotAdd', { count: pickedCount })}
        />
      ) : (
        <ErrorBanner error={error} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});

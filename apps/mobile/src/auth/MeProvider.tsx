import { Screen, Spinner } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryState } from '../core/ui/QueryState';
import { MeContext, useMeQuery, useWithPendingUpdates } from './me';

interface MeProviderProps {
  children: ReactNode;
}

/** Holds its children back until my account is known, from the phone's copy or from the server. */
export function MeProvider({ children }: MeProviderProps): ReactElement {
  const { t } = useTranslation();
  const query = useMeQuery();
  const me = useWithPendingUpdates(query.data);
  if (me) return <MeContext value={me}>{children}</MeContext>;
  return (
    <Screen style={styles.waiting}>
      <QueryState query={query} skeleton={<Spinner size="large" label={t('loading')} />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  waiting: { justifyContent: 'center' },
});

import type { Person, ReportTarget } from '@hereabouts/contracts';
import { IconButton } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MenuItem, MenuSheet } from '../chat/MenuItem';
import { useServices } from '../core/services/services';
import { BlockDialog } from '../people/BlockDialog';
import { blockTargetOf } from '../people/blocks';
import { ReportSheet } from '../people/ReportSheet';
import { meetKeys } from './queries';

/** The person on a card or a wave, and what a report of it names. */
export interface Stranger {
  person: Person;
  target: ReportTarget;
}

interface StrangerMenuProps {
  /** Null keeps the menu closed. */
  stranger: Stranger | null;
  onClose: () => void;
}

/** One for a whole list, so that a report being written outlives the card or wave it is about. */
export function StrangerMenu({ stranger, onClose }: StrangerMenuProps): ReactElement {
  const { t } = useTranslation(['people', 'chat']);
  const navigation = useNavigation();
  const { queryClient } = useServices();
  const [blocking, setBlocking] = useState<Person | null>(null);
  const [reporting, setReporting] = useState<Stranger | null>(null);
  const userId = stranger?.person.userId;
  const refresh = (): void => void queryClient.invalidateQueries({ queryKey: meetKeys.all });
  return (
    <>
      <MenuSheet visible={stranger !== null} title={stranger?.person.name ?? ''} onClose={onClose}>
        {userId && (
          <MenuItem
            icon="account-outline"
            label={t('chat:participant.profile')}
            onPress={() => navigation.navigate('Profile', { userId })}
          />
        )}
        <MenuItem
          icon="flag-outline"
          label={t('report.action')}
          onPress={() => setReporting(stranger)}
        />
        <MenuItem
          destructive
          icon="cancel"
          label={t('block.action')}
          onPress={() => setBlocking(stranger?.person ?? null)}
        />
      </MenuSheet>
      <ReportSheet
        target={reporting?.target ?? null}
        accused={reporting?.person}
        onBlocked={refresh}
        onClose={() => setReporting(null)}
      />
      <BlockDialog
        target={blocking && blockTargetOf(blocking)}
        name={blocking?.name ?? ''}
        onClose={() => setBlocking(null)}
        onBlocked={refresh}
      />
    </>
  );
}

interface StrangerButtonProps extends Stranger {
  onPress: (stranger: Stranger) => void;
}

export function StrangerButton({ onPress, ...stranger }: StrangerButtonProps): ReactElement {
  const { t } = useTranslation('meet');
  return (
    <IconButton
      size="small"
      tone="muted"
      icon="dots-horizontal"
      label={t('people.options', { name: stranger.person.name })}
      onPress={() => onPress(stranger)}
      style={styles.tucked}
    />
  );
}

const styles = StyleSheet.create({
  tucked: { marginVertical: -5, marginEnd: -10 },
});

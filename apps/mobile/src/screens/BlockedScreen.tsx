import { HOUR_MS, type Block } from '@hereabouts/contracts';
import { Button, EmptyState, ListRow, Screen } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../core/services/hooks';
import { List } from '../core/ui/List';
import { QueryState } from '../core/ui/QueryState';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { formatDay } from '../core/text/time';
import { useBlocks, useUnblock } from '../people/blocks';
import { personName } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';

interface BlockedRowProps {
  block: Block;
}

function BlockedRow({ block }: BlockedRowProps): ReactElement {
  const { t } = useTranslation('people');
  const now = useNow(HOUR_MS);
  const unblock = useUnblock();
  const name = personName(block.person);
  return (
    <ListRow
      strong
      leading={<PersonAvatar person={block.person} />}
      title={name}
      subtitle={formatDay(block.createdAt, now)}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t('unblock.action')}
          aria-label={t('unblock.named', { name })}
          loading={unblock.isPending && unblock.variables.id === block.id}
          onPress={() => unblock.mutate(block)}
        />
      }
    />
  );
}

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const query = useBlocks();
  return (
    <Screen header={<ScreenHeader title={t('blocked.title')} />}>
      <QueryState query={query}>
        {blocks =>
          blocks.length === 0 ? (
            <EmptyState icon="cancel" title={t('blocked.empty')} body={t('blocked.emptyHint')} />
          ) : (
            <List
              data={blocks}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <BlockedRow block={item} />}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

import type { Me, Person, Profile } from '@hereabouts/contracts';
import { t } from '../i18n';

export function personName({ kind, name }: Pick<Person, 'kind' | 'name'>): string {
  return kind === 'earlier' || kind === 'deleted' ? t(`people:names.${kind}`) : name;
}

/** A profile, or my own account, as others see it in a direct chat or group. */
export function namedPerson({ id, displayName, avatarUrl }: Profile | Me): Person {
  return {
    id,
    kind: 'named',
    name: displayName ?? '',
    userId: id,
    avatarUrl: avatarUrl ?? undefined,
  };
}

/** How I would appear in a pulse. */
export function pulsePerson(me: Me, visibility = me.pulseVisibility): Person {
  return visibility === 'named'
    ? namedPerson(me)
    : { id: me.id, kind: 'alias', name: me.pulseAlias };
}

/** What picks a person's colours. An alias or first name has the same ones, whoever is behind it. */
export function personSeed(person: Person): string {
  const { kind, name, userId, id } = person;
  return userId ?? (kind === 'alias' || kind === 'named' ? name : id);
}

/** @jsxImportSource hono/jsx */
import { aliasAnimal, type AliasAnimal } from '@hereabouts/contracts';
import { hueFor, hues } from '@hereabouts/design/tokens/identity';
import * as icons from '@mdi/js';
import type { FC } from 'hono/jsx';
import { Icon } from '../../pages/Icon';

// prettier-ignore
const ANIMAL_ICONS: Record<AliasAnimal, string> = {
  bat: icons.mdiBat, bee: icons.mdiBee, bird: icons.mdiBird, butterfly: icons.mdiButterfly,
  cat: icons.mdiCat, dog: icons.mdiDog, dolphin: icons.mdiDolphin, duck: icons.mdiDuck,
  elephant: icons.mdiElephant, fish: icons.mdiFish, horse: icons.mdiHorse,
  jellyfish: icons.mdiJellyfish, kangaroo: icons.mdiKangaroo, koala: icons.mdiKoala,
  ladybug: icons.mdiLadybug, owl: icons.mdiOwl, panda: icons.mdiPanda, penguin: icons.mdiPenguin,
  rabbit: icons.mdiRabbit, shark: icons.mdiShark, sheep: icons.mdiSheep, snail: icons.mdiSnail,
  turtle: icons.mdiTurtle, unicorn: icons.mdiUnicorn,
};

function iconFor(name: string): string {
  const animal = aliasAnimal(name);
  return animal ? ANIMAL_ICONS[animal] : icons.mdiAccount;
}

/** Without a name it stands for a pulse. */
export const Avatar: FC<{ name?: string }> = ({ name = '' }) => (
  <span class={`avatar hue-${hues.indexOf(hueFor(name))}`}>
    <Icon path={name ? iconFor(name) : icons.mdiAccessPoint} />
  </span>
);

import { foldText, type Profile } from '@hereabouts/contracts';

const SECTIONS = ['contacts', 'chats', 'others'] as const;

type Section = (typeof SECTIONS)[number];

/**
 * Headings and people, each person once. Those already on the phone are matched against `text`
 * here, so that they appear at once and offline; `others` is what the server found.
 */
export function finderRows(
  text: string,
  people: Partial<Record<Section, Profile[]>>
): (Section | Profile)[] {
  const wanted = foldText(text);
  const found = new Set(people.others?.map(({ id }) => id));
  const listed = new Set<string>();

  return SECTIONS.flatMap(section => {
    const matches = (people[section] ?? []).filter(
      ({ id, displayName }) =>
        !listed.has(id) && (found.has(id) || foldText(displayName).includes(wanted))
    );
    for (const { id } of matches) listed.add(id);
    return matches.length > 0 ? [section, ...matches] : [];
  });
}

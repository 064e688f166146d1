import { foldText, type Participant } from '@hereabouts/contracts';

/** Those whose name holds every word of the query: me, then the admin, then the rest by name. */
export function arrangeMembers(members: Participant[], myId: string, query: string): Participant[] {
  const words = foldText(query).split(' ');
  return members
    .filter(({ name }) => words.every(word => foldText(name).includes(word)))
    .sort(
      (first, second) =>
        Number(second.id === myId) - Number(first.id === myId) ||
        Number(second.role === 'admin') - Number(first.role === 'admin') ||
        first.name.localeCompare(second.name)
    );
}

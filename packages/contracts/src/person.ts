import { z } from 'zod';
import { idSchema } from './common';

/**
 * Somebody as the viewer may know them. In pulses and meet chats `id` is a persona's, which exists
 * only in that conversation; elsewhere it is the account's.
 */
export const personSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    /** `earlier` wrote under their name and has since taken an alias. */
    kind: z.enum(['named', 'alias', 'earlier', 'deleted']),
    /** The account, for `named` only. A meet card's first name comes without it. */
    userId: idSchema.optional(),
    /** A path on the server, for `named` only. */
    avatarUrl: z.string().optional(),
    /** They openly host this pulse. */
    host: z.literal(true).optional(),
  })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

export function firstName(name: string): string {
  return name.replace(/\s.*/su, '');
}

/** What somebody is recognised by: their account if they show it, else that one card or persona. */
export function knownAs(person: Person): string {
  return person.userId ?? person.id;
}

import { z } from 'zod';

/** Where the server shows each of the operator's documents, as a web page. */
export const legalPaths = {
  terms: '/terms',
  privacy: '/privacy',
  childSafety: '/child-safety',
} as const;
export type LegalDocument = keyof typeof legalPaths;

/** What opens the operator's contact, if that is an email or web address. */
export function contactUrl(contact: string): string | undefined {
  return z.email().safeParse(contact).success
    ? `mailto:${contact}`
    : z.httpUrl().safeParse(contact).data;
}

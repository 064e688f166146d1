import { z } from 'zod';
import type { Routes } from '.';

export const linkSchema = z.object({ name: z.string(), params: z.looseObject({}).optional() });

/** A screen to open. */
export type Link = z.infer<typeof linkSchema>;

/** The `data` of a notification that opens this screen when pressed. */
export function notificationLink<Name extends keyof Routes>(
  name: Name,
  params: Routes[Name]
): { link: string } {
  return { link: JSON.stringify({ name, params }) };
}

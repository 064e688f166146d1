import type { Routes } from '.';

/** The `data` of a notification that opens this screen when pressed. */
export function notificationLink<Name extends keyof Routes>(
  name: Name,
  params: Routes[Name]
): { link: string } {
  return { link: JSON.stringify({ name, params }) };
}

/** Opens the app where it is installed, and nothing elsewhere. */
const APP_ORIGIN = 'hereabouts:/';
const PULSE_ID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const LINK = new RegExp(`(${APP_ORIGIN}|https?://[^\\s/]+)/p/(${PULSE_ID})\\b`, 'i');

export interface Invitation {
  pulseId: string;
  /** The server that a web link names. The app's own kind of link names none. */
  publicUrl?: string;
}

/** The same whoever shares it. Without the server's public address, it uses the app's own scheme. */
export function invitationLink({ pulseId, publicUrl = APP_ORIGIN }: Invitation): string {
  return `${publicUrl}/p/${pulseId}`;
}

/** The first invitation in an address, or in the text of a message. */
export function findInvitation(text: string): Invitation | undefined {
  const [, origin, pulseId] = LINK.exec(text)?.map(part => part.toLowerCase()) ?? [];
  if (!pulseId) return undefined;
  return origin === APP_ORIGIN ? { pulseId } : { pulseId, publicUrl: origin };
}

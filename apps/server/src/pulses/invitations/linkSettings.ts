import { z } from 'zod';

const FINGERPRINT = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

const isOrigin = (text: string): boolean => /^https?:\/\/[^/?#@]+\/?$/i.test(text);

/** Where invitations point, and which builds of the app may open them in a browser's place. */
export const linkSettingsSchema = z.object({
  // Phones look for the two files that vouch for the app at a site's root only.
  PUBLIC_URL: z
    .url({ error: 'expected https://HOST', abort: true })
    .refine(isOrigin, 'expected https://HOST, with no path')
    .transform(url => new URL(url).origin)
    .optional(),
  APP_ID: z.string().optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform(text =>
      text
        .toUpperCase()
        .split(/[\s,]+/)
        .filter(Boolean)
    )
    .pipe(z.array(z.string().regex(FINGERPRINT, 'expected 32 hex pairs, such as 14:6D:…:E5')))
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .trim()
    .regex(/^[A-Z0-9]{10}$/, 'expected 10 capitals and digits')
    .optional(),
});
export type LinkSettings = z.infer<typeof linkSettingsSchema>;

import { z } from 'zod';

const ownPage = z.url({ protocol: /^https?$/, error: 'expected https://HOST/PATH' }).optional();

/** Who the documents speak for, and the addresses of those that the operator has written instead. */
export const legalSettingsSchema = z.object({
  OPERATOR_NAME: z.string().trim().optional(),
  TERMS_URL: ownPage,
  PRIVACY_URL: ownPage,
  CHILD_SAFETY_URL: ownPage,
});
export type LegalSettings = z.infer<typeof legalSettingsSchema>;

import { z } from 'zod';
import type { ErrorTable } from './common';
import { contentTraits } from './contentTraits';
import type { ConversationKind } from './conversations';
import type { EndpointTable } from './endpoint';
import { kindPolicies } from './kindPolicies';
import { limits } from './limits';
import { pickedPersonSchema } from './mentions';
import { messageParams, messageSchema, type Message } from './messages';
import { textSchema } from './text';

const editSchema = z.object({
  /** Only a photo's caption can be empty. */
  text: textSchema(0, limits.message.length),
  /** Left out, it goes on mentioning those whom the new text still names. */
  mentions: z.array(pickedPersonSchema).max(limits.message.mentions).optional(),
});
export type Edit = z.infer<typeof editSchema>;

export const editEndpoints = {
  edit: {
    method: 'patch',
    path: '/conversations/:id/messages/:seq',
    summary: 'Change the text of my message in a direct chat or group',
    params: messageParams,
    body: editSchema,
    response: messageSchema,
  },
} as const satisfies EndpointTable;

export const editErrors = {
  edit_too_late: { status: 409, message: 'A message can be edited for 24 hours.' },
  edit_limit: { status: 409, message: `A message can be edited ${limits.message.edits} times.` },
} as const satisfies ErrorTable;

/** Why its viewer can't edit this message, if so. */
export function editRefusal(
  { type, mine, deleted, createdAt }: Message,
  kind: ConversationKind,
  now: number
): 'forbidden' | 'not_found' | 'edit_too_late' | undefined {
  if (!mine || !contentTraits[type].canBeEdited || !kindPolicies[kind].allowsEdits)
    return 'forbidden';
  if (deleted) return 'not_found';
  return now - Date.parse(createdAt) > limits.message.editableMs ? 'edit_too_late' : undefined;
}

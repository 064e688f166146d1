import { reportEndpoints, type ReportTarget } from '@hereabouts/contracts';
import { findCommand } from '../../apps/server/src/moderation/commands';
import type { ApiClient } from '../../dev/client/apiClient';
import type { TestServer } from './testServer';

export function report(member: ApiClient, target: ReportTarget, note?: string) {
  return member.call(reportEndpoints.create, { body: { target, reason: 'harassment', note } });
}

/** What `npm run moderate -- ...words` prints. */
export async function moderate(server: TestServer, ...words: string[]) {
  return findCommand(words)(server.db);
}

import type { DataExport } from '../people/dataExport';
import { unpackChoice, type VoteRow } from './entities';

export function exportVotes(data: DataExport): void {
  data.addJson('votes', async () => {
    const votes = await data.manager.query<Pick<VoteRow, 'choice'>[]>(
      `SELECT polls.conversationId, polls.seq, v.choice, v.votedAt FROM participants p
       JOIN polls USING (conversationId) JOIN votes v ON v.pollId = polls.id AND v.userId = p.userId
       WHERE p.userId = ? AND v.choice > 0`,
      [data.userId]
    );
    return votes.map(({ choice, ...vote }) => ({ ...vote, optionIndexes: unpackChoice(choice) }));
  });
}

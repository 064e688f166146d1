import type { DataExport } from '../people/dataExport';

export function exportPulses(data: DataExport): void {
  data.addQuery(
    'pulses-started',
    `SELECT id, c.title, p.description, p.lat, p.lng, p.radiusM, c.createdAt
     FROM pulses p JOIN conversations c USING (id) WHERE p.creatorId = ?`
  );
  data.addQuery(
    'tip-answers',
    `SELECT a.conversationId, a.seq, a.stillTrue, a.answeredAt FROM participants p
     JOIN tip_answers a USING (conversationId, userId) WHERE p.userId = ?`
  );
}

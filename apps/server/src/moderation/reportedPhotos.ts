import type { ReportTarget } from '@hereabouts/contracts';
import type { Database } from '../db/database';
import type { Photos } from '../photos/photos';
import { Report, ReportedPhoto } from './entities';
import type { Seen } from './seen';

/** Oldest first. Those around a reported message may be bystanders', so they are left out. */
export function reportedPhotoIds(target: ReportTarget, { messages = [] }: Seen): string[] {
  const reported = target.kind === 'message' ? messages.slice(-1) : messages;
  return reported.flatMap(({ photoId }) => photoId ?? []);
}

export function photoIdsOf({ target, evidence }: Report): string[] {
  return reportedPhotoIds(target, JSON.parse(evidence) as Seen);
}

/** It follows the report's commit, since a transaction must not wait for the file store. */
export async function copyReportedPhotos(
  db: Database,
  photos: Photos,
  reportId: string
): Promise<void> {
  const report = await db.manager.findOneByOrFail(Report, { id: reportId });
  for (const id of photoIdsOf(report)) {
    const jpeg =
      (await db.manager.findOneBy(ReportedPhoto, { id }))?.jpeg ?? (await photos.read(id));
    if (!jpeg) continue;
    await db.transact(({ manager }) =>
      manager.query(
        `INSERT INTO reported_photos (id, jpeg, deleteAt) VALUES (?, ?, ?)
         ON DUPLICATE KEY UPDATE deleteAt = GREATEST(deleteAt, VALUES(deleteAt))`,
        [id, Buffer.from(jpeg), report.deleteAt]
      )
    );
  }
}

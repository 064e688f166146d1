import { limits, type Message, type Tip } from '@hereabouts/contracts';
import { In, type EntityManager } from 'typeorm';
import { viewMessages, visibleWhere, type MessageRow, type Viewer } from '../conversations';
import { found } from '../platform/refusal';
import { TipAnswer, type TipRow } from './entities';

type Tally = Pick<TipRow, 'confirmations' | 'fadesAt' | 'version'>;

/** The count is the same for everyone: were blocked people left out, it would tell their answers. */
export function tipView(tip: Tally, message: Message, answer?: TipAnswer): Tip {
  return {
    message,
    confirmations: tip.confirmations,
    fadesAt: tip.fadesAt.toISOString(),
    version: tip.version,
    myAnswer: answer && {
      stillTrue: answer.stillTrue,
      renewableAt: new Date(answer.answeredAt.getTime() + limits.tip.renewMs).toISOString(),
    },
  };
}

/** The best live tips that the viewer may see. Unconfirmed ones come last. */
export async function readTips(
  manager: EntityManager,
  viewer: Viewer,
  now: number
): Promise<Tip[]> {
  const { conversationId, userId } = viewer;
  const [visible, values] = visibleWhere([viewer]);
  const rows = await manager.query<(MessageRow & Tally)[]>(
    `SELECT m.*, t.confirmations, t.fadesAt, t.version FROM tips t
     STRAIGHT_JOIN messages m ON m.conversationId = t.conversationId AND m.seq = t.seq
     WHERE t.conversationId = ? AND t.fadesAt > ? AND ${visible}
     ORDER BY t.confirmations DESC, t.fadesAt DESC, t.seq DESC LIMIT ?`,
    [conversationId, new Date(now), ...values, limits.tip.listed]
  );
  if (rows.length === 0) return [];
  const [messages, answers] = await Promise.all([
    viewMessages(manager, [viewer], rows),
    manager.findBy(TipAnswer, { conversationId, userId, seq: In(rows.map(({ seq }) => seq)) }),
  ]);
  return messages.map(message => {
    const isIts = ({ seq }: { seq: number }): boolean => seq === message.seq;
    return tipView(found(rows.find(isIts)), message, answers.find(isIts));
  });
}

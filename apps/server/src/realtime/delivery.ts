import type { Connection } from './connection';
import { encodeFrame } from './frames';

/** Some members' own version of one event of a delivery. */
export interface Variant {
  userIds: string[];
  index: number;
  /** Null hides the event from them. */
  event: string | null;
  /** A connection that needs no copy. */
  except?: string;
}

/** Serialised events, and whose devices get them. */
export interface Delivery {
  events: string[];
  userIds: readonly string[];
  variants?: Variant[];
  /** Connection ids. */
  only?: string;
  except?: string;
}

function variantsByUser(variants: Variant[]): Map<string, Variant[]> {
  const byUser = new Map<string, Variant[]>();
  for (const variant of variants) {
    for (const userId of variant.userIds) {
      const byIndex = byUser.get(userId) ?? [];
      byIndex[variant.index] = variant;
      byUser.set(userId, byIndex);
    }
  }
  return byUser;
}

/** Gives each connection its share of a delivery in one write. */
export function writeDelivery(
  { events, userIds, variants = [], only, except }: Delivery,
  connectionsByUser: ReadonlyMap<string, Connection[]>
): void {
  const frames = new Map<string, Buffer>();
  const join = (texts: (string | null)[]): Buffer =>
    Buffer.concat(
      texts.flatMap(text => {
        if (text === null) return [];
        const frame = frames.get(text) ?? encodeFrame(text);
        frames.set(text, frame);
        return [frame];
      })
    );

  const ownVersions = variantsByUser(variants);
  let common: Buffer | undefined;
  for (const userId of userIds) {
    const connections = connectionsByUser.get(userId);
    if (!connections) continue;
    const own = ownVersions.get(userId);
    for (const connection of connections) {
      if (connection.id === except || (only && connection.id !== only)) continue;
      connection.write(own ? join(substitute(events, own, connection)) : (common ??= join(events)));
    }
  }
}

function substitute(events: string[], own: Variant[], connection: Connection): (string | null)[] {
  return events.map((event, index) => {
    const variant = own[index];
    if (!variant) return event;
    return variant.except === connection.id ? null : variant.event;
  });
}

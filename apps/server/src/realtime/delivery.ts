import type { Connection } from './connection';
import { encodeFrame } from './frames';
import type { Skim, Treatment } from './skim';

/** Serialised only if somebody gets it. Most senders have no second device to tell. */
export class LazyEvent {
  private json?: string;

  constructor(private readonly serialise: () => string) {}

  toJSON(): string {
    return (this.json ??= this.serialise());
  }
}

/** Some members' own version of one event of a delivery. */
export interface Variant {
  userIds: string[];
  index: number;
  /** Null hides the event from them. */
  event: string | LazyEvent | null;
  /** A connection that needs no copy. */
  except?: string;
  /** It is from them or for them, so it waits for no digest. */
  personal?: true;
}

/** Everyone in a pulse, in few enough bytes to pass to other processes. */
export interface PulseAudience {
  id: string;
  /** Saves the others a query, if they hold that version. */
  rosterStamp?: number;
  /** The accounts that the events show, and that a block would hide. */
  about: string[];
}

/** Serialised events, and whose devices get them. */
export interface Delivery {
  events: string[];
  userIds: readonly string[];
  /** Set when `userIds` is everyone in a pulse. */
  pulse?: PulseAudience;
  variants?: Variant[];
  /** For the devices that skim this conversation, what becomes of each event. */
  skimming?: { conversationId: string; treatments: Treatment[] };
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

/** Gives each connection its share of a delivery. No connection gets a copy of its own. */
export function writeDelivery(
  { events, userIds, variants = [], skimming, only, except }: Delivery,
  connectionsByUser: ReadonlyMap<string, Connection[]>
): void {
  const frames = new Map<Variant | number, Buffer>();
  function frameOf(event: string, key: Variant | number): Buffer {
    let frame = frames.get(key);
    if (!frame) frames.set(key, (frame = encodeFrame(event)));
    return frame;
  }

  function writeOwn(connection: Connection, own?: Variant[], skim?: Skim): void {
    events.forEach((common, index) => {
      const variant = own?.[index];
      if (variant?.except === connection.id) return skim?.flush();
      const version = variant ? variant.event : common;
      if (version === null) return;
      const event = typeof version === 'string' ? version : version.toJSON();
      const treatment = variant?.personal ? 'send' : (skimming?.treatments[index] ?? 'send');
      if (!skim || skim.admits(event, treatment))
        connection.write(frameOf(event, variant ?? index));
    });
  }

  const ownVersions = variantsByUser(variants);
  let forCrowd: Buffer | undefined;
  for (const userId of userIds) {
    const connections = connectionsByUser.get(userId);
    if (!connections) continue;
    const own = ownVersions.get(userId);
    for (const connection of connections) {
      if (connection.id === except || (only && connection.id !== only)) continue;
      const skim = skimming && connection.skims?.get(skimming.conversationId);
      if (own || skim) writeOwn(connection, own, skim);
      else connection.write((forCrowd ??= Buffer.concat(events.map(frameOf))));
    }
  }
}

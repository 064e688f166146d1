import type { Bus, Peers } from '../bus/bus';
import type { Delivery, PulseAudience } from './delivery';

const TOPIC = 'delivery';

/** Never rejects: if it cannot tell who is meant, it has their devices catch up instead. */
type FindMembers = (audience: PulseAudience, delivery: Delivery) => Promise<readonly string[]>;

/** Passes deliveries between processes. Those for a whole pulse go without its list of members. */
export class Relay {
  private findMembers: FindMembers = async () => [];
  private readonly waiting: Promise<Delivery>[] = [];

  constructor(
    bus: Bus,
    private readonly peers: Peers,
    private readonly write: (delivery: Delivery) => void
  ) {
    bus.topic<Delivery>(TOPIC).subscribe(delivery => this.receive(delivery));
  }

  findMembersWith(findMembers: FindMembers): void {
    this.findMembers = findMembers;
  }

  pass(delivery: Delivery): void {
    const { pulse } = delivery;
    this.peers.tell(TOPIC, pulse ? { ...delivery, userIds: [] } : delivery, pulse?.id);
  }

  /** Members are looked up for many deliveries at once, but none is written before an earlier one. */
  private receive(delivery: Delivery): void {
    if (!delivery.pulse && this.waiting.length === 0) this.write(delivery);
    else if (this.waiting.push(this.addressed(delivery)) === 1) void this.drain();
  }

  private async addressed(delivery: Delivery): Promise<Delivery> {
    const { pulse } = delivery;
    return pulse ? { ...delivery, userIds: await this.findMembers(pulse, delivery) } : delivery;
  }

  private async drain(): Promise<void> {
    while (this.waiting[0]) {
      this.write(await this.waiting[0]);
      void this.waiting.shift();
    }
  }
}

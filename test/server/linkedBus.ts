import { LocalBus, type Peers } from '../../apps/server/src/bus/bus';

/** Stands in for Redis between apps in one test: what one tells its peers reaches all the others. */
export class LinkedBus extends LocalBus {
  readonly peers: Peers = {
    tell: (topic, payload) => {
      for (const bus of this.all) if (bus !== this) bus.topic(topic).publish(payload);
    },
    follow: () => Promise.resolve(),
    unfollow: () => undefined,
  };

  constructor(private readonly all: LinkedBus[]) {
    super();
    all.push(this);
  }
}

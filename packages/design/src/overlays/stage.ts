type Turn = 'waiting' | 'showing' | 'leaving';

/**
 * Has sibling overlays take turns, because iOS refuses to present a modal while another is up or
 * still leaving. The newest request wins, once the one before it has gone.
 */
export interface Stage {
  request: (id: string, askToClose: () => void) => void;
  withdraw: (id: string) => void;
  /** Reports that an overlay is off the screen. */
  vacate: (id: string) => void;
  askAllToClose: () => void;
  turnOf: (id: string) => Turn;
  isOccupied: () => boolean;
  subscribe: (listener: () => void) => () => void;
}

export function createStage(): Stage {
  const listeners = new Set<() => void>();
  let requests: { id: string; askToClose: () => void }[] = [];
  let occupant: string | undefined;
  let leaving = false;

  function settle(): void {
    occupant ??= requests.at(-1)?.id;
    // A dismissal can't be called off, so an overlay that is wanted again first finishes leaving.
    leaving ||= occupant !== requests.at(-1)?.id;
    listeners.forEach(listener => listener());
  }

  return {
    request: (id, askToClose) => {
      requests.push({ id, askToClose });
      settle();
    },
    withdraw: id => {
      requests = requests.filter(other => other.id !== id);
      settle();
    },
    vacate: id => {
      if (occupant !== id) return;
      occupant = undefined;
      leaving = false;
      settle();
    },
    askAllToClose: () => requests.forEach(({ askToClose }) => askToClose()),
    turnOf: id => {
      if (occupant !== id) return 'waiting';
      return leaving ? 'leaving' : 'showing';
    },
    isOccupied: () => occupant !== undefined,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

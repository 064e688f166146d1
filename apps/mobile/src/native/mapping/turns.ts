type InTurn = (job: () => Promise<void>) => Promise<void>;

/** Runs jobs one after another. A job that fails rejects only its own caller. */
export function createTurns(): InTurn {
  let last = Promise.resolve();
  return job => {
    last = last.then(job, job);
    return last;
  };
}

/**
 * Runs the work one round at a time. Any number of calls during a round add a single further one,
 * and every call resolves once no round is left.
 */
export function inRounds(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  let wanted = false;
  async function run(): Promise<void> {
    try {
      while (wanted) {
        wanted = false;
        await work();
      }
    } finally {
      running = undefined;
    }
  }
  return () => {
    wanted = true;
    return (running ??= Promise.resolve().then(run));
  };
}

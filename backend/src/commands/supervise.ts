import cluster from 'node:cluster';

/** Keeps several server processes running on one port. One that cannot start stops them all. */
export function supervise(count: number): void {
  let stopping = false;
  function stop(): void {
    stopping = true;
    for (const worker of Object.values(cluster.workers ?? {})) worker?.process.kill('SIGTERM');
  }
  function start(): void {
    let listened = false;
    cluster
      .fork()
      .once('listening', () => (listened = true))
      .once('exit', () => {
        if (stopping) return;
        if (listened) return start();
        process.exitCode = 1;
        stop();
      });
  }
  for (let started = 0; started < count; started++) start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
}

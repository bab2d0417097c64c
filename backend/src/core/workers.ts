import { Piscina } from 'piscina';
import { builtFile } from '../paths';

export interface Workers {
  /**
   * Runs the default export of `<name>.worker.ts` off the main thread. Name its type with
   * `import type task from './name.worker'`. Input and result are copied between threads.
   */
  run<Task extends (input: never) => unknown>(
    name: string,
    input: Parameters<Task>[0]
  ): Promise<Awaited<ReturnType<Task>>>;
  close(): Promise<void>;
}

export function createWorkers(): Workers {
  // Idle threads end, which gives back the memory of fonts and workbooks.
  const pool = new Piscina({ minThreads: 0, maxThreads: 2, idleTimeout: 120_000 });
  return {
    run: (name, input) => pool.run(input, { filename: builtFile(`${name}.worker.js`) }),
    close: () => pool.destroy(),
  };
}

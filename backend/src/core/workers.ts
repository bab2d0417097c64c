import { Tinypool } from 'tinypool';
import { builtFile } from '../paths';

const PROCESSES_PER_KIND = 2;
const IDLE_MS = 60_000;

export interface Workers {
  /**
   * Runs the default export of `<name>.worker.ts` in another process. Name its type with
   * `import type task from './name.worker'`. Input and result are copied between processes.
   */
  run<Task extends (input: never) => unknown>(
    name: string,
    input: Parameters<Task>[0]
  ): Promise<Awaited<ReturnType<Task>>>;
  close(): Promise<void>;
}

/**
 * Processes, because one that ends gives all its memory back, and a file that crashes a decoder
 * fails one request only. Each kind has its own, so that a photo never waits for a workbook.
 */
export function createWorkers(onError: (error: unknown) => void): Workers {
  const pools = new Map<string, Tinypool>();
  function poolOf(name: string): Tinypool {
    let pool = pools.get(name);
    if (!pool) {
      pool = new Tinypool({
        filename: builtFile(`${name}.worker.js`),
        runtime: 'child_process',
        serialization: 'advanced',
        env: process.env as Record<string, string>,
        execArgv: [],
        minThreads: 0,
        maxThreads: PROCESSES_PER_KIND,
        idleTimeout: IDLE_MS,
      });
      pools.set(name, pool.on('error', onError));
    }
    return pool;
  }
  return {
    run: (name, input) => poolOf(name).run(input),
    async close() {
      await Promise.all([...pools.values()].map((pool) => pool.destroy()));
    },
  };
}

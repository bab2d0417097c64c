import { Cron } from 'croner';
import { and, eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from './context';
import { jobRuns } from './tables';

export interface Jobs {
  /** Runs the job on a cron pattern, and once at start-up to make up for time switched off. */
  schedule(name: string, pattern: string, run: () => Promise<void>): void;
  /** Runs one job now, as its timer would. */
  run(name: string): Promise<void>;
  start(): void;
  /** Resolves when no job is running. */
  stop(): Promise<void>;
}

export function createJobs(log: FastifyBaseLogger): Jobs {
  const jobs = new Map<string, { pattern: string; run: () => Promise<void> }>();
  const running = new Map<string, Promise<void>>();
  const timers: Cron[] = [];

  function run(name: string): Promise<void> {
    const job = jobs.get(name);
    if (!job) throw new Error(`No job is named ${name}`);
    const pass = running.get(name) ?? job.run().finally(() => running.delete(name));
    running.set(name, pass);
    return pass;
  }

  return {
    schedule: (name, pattern, job) => void jobs.set(name, { pattern, run: job }),
    run,
    start() {
      for (const [name, { pattern }] of jobs) {
        const tick = (): Promise<void> =>
          run(name).catch((err: unknown) => log.error({ err, job: name }, 'job failed'));
        timers.push(new Cron(pattern, tick));
        void tick();
      }
    },
    async stop() {
      for (const timer of timers) timer.stop();
      await Promise.allSettled(running.values());
    },
  };
}

/** Does the work once per period across all server processes. A failure frees the period. */
export async function oncePer(
  ctx: Context,
  name: string,
  period: string,
  work: () => Promise<unknown>
): Promise<void> {
  const claimed = await ctx.db
    .insert(jobRuns)
    .values({ name, period, at: ctx.now().toISOString() })
    .onConflictDoNothing()
    .returning();
  if (claimed.length === 0) return;
  try {
    await work();
  } catch (error) {
    const claim = and(eq(jobRuns.name, name), eq(jobRuns.period, period));
    // In a failed transaction this fails too, and the rollback frees the period instead.
    await Promise.allSettled([ctx.db.delete(jobRuns).where(claim)]);
    throw error;
  }
}

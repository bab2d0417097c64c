import type { Route } from '@after-sales/contract';
import type { FastifyInstance } from 'fastify';
import type { Settings } from './core/config';
import type { Context } from './core/context';
import { databaseSourceOf, openDatabase, type Database } from './core/database/database';
import { migrate } from './core/database/migrate';
import { scheduleUpkeep } from './core/database/upkeep';
import { createRouter, type Module } from './core/http/router';
import { createServer } from './core/http/server';
import { createJobs } from './core/jobs';
import { createLiveHub } from './core/live';
import { createMailer } from './core/mailer';
import { createWorkers } from './core/workers';
import { modules } from './modules';
import { actorOfToken } from './modules/auth/service';
import { publicPagesModule } from './public-pages/routes';

export interface ProductOptions {
  settings: Settings;
  /** By default, what the settings name. */
  database?: Database;
  now?: () => Date;
  print?: (line: string) => void;
  /** The demo's one-tap sign-in. No other way of starting passes it. */
  demoModule?: Module;
}

export interface Product {
  ctx: Context;
  server: FastifyInstance;
  routes: readonly Route[];
  /** Starts answering, and returns the address. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

/** Puts the whole product together. Jobs run only after `ctx.jobs.start()`. */
export async function createProduct(options: ProductOptions): Promise<Product> {
  const { settings, demoModule } = options;
  const database = options.database ?? openDatabase(databaseSourceOf(settings));
  const [server] = await Promise.all([createServer(settings), migrate(database)]).catch(
    async (error: unknown) => {
      await database.closeDatabase();
      throw error;
    }
  );

  let localUrl = `http://localhost:${settings.PORT}`;
  const ctx: Context = {
    ...database,
    settings,
    now: options.now ?? (() => new Date()),
    publicUrl: () => settings.PUBLIC_URL ?? localUrl,
    print: options.print ?? console.log,
    log: server.log,
    live: createLiveHub(database.afterCommit, settings.DATABASE_URL),
    jobs: createJobs(server.log),
    workers: createWorkers((err) => server.log.error({ err }, 'a job process failed')),
    mailer: await createMailer(settings, server.log),
    demo: demoModule !== undefined,
  };

  const router = createRouter(server, ctx, (token) => actorOfToken(ctx, token));
  for (const register of [...modules, publicPagesModule]) register(router, ctx);
  demoModule?.(router, ctx);
  scheduleUpkeep(ctx);
  await server.ready();

  return {
    ctx,
    server,
    routes: router.routes,
    async listen() {
      const address = new URL(await server.listen({ port: settings.PORT, host: settings.HOST }));
      // Passkeys work on `localhost` but not on a bare address.
      if (address.hostname === '127.0.0.1') address.hostname = 'localhost';
      return (localUrl = address.origin);
    },
    async close() {
      await ctx.live.close();
      await Promise.all([server.close(), ctx.jobs.stop()]);
      await Promise.all([ctx.workers.close(), ctx.mailer?.close()]);
      await database.closeDatabase();
    },
  };
}

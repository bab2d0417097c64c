#!/usr/bin/env node
import cluster from 'node:cluster';
import { supervise } from './commands/supervise';
import { readSettings, StartupError, type Settings } from './core/config';
import { DatabaseUnavailable } from './core/errors';

type Command = (settings: Settings, args: string[]) => Promise<void>;

// Each command loads only what it needs.
const commands: Record<string, Command> = {
  async serve(settings) {
    if (settings.WORKERS > 1 && cluster.isPrimary) return supervise(settings.WORKERS);
    return (await import('./commands/serve')).serve(settings);
  },
  demo: async (settings) => (await import('./commands/demo')).demo(settings),
  seed: async (...input) => (await import('./commands/seed')).seed(...input),
  backup: async (...input) => (await import('./commands/backup')).backup(...input),
  restore: async (...input) => (await import('./commands/backup')).restore(...input),
};

const USAGE = 'Usage: machine-after-sales [serve | demo | backup FILE | restore FILE]';

function explain(error: unknown): unknown {
  if (error instanceof StartupError) return error.message;
  if (error instanceof DatabaseUnavailable) return `${error.message}. ${String(error.cause)}`;
  return error;
}

const [name = 'serve', ...args] = process.argv.slice(2);

try {
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (command) await command(readSettings(process.env), args);
  else if (['help', '--help', '-h'].includes(name)) console.log(USAGE);
  else throw new StartupError(USAGE);
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}

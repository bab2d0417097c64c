#!/usr/bin/env node
import { serve } from './commands/serve';
import { readSettings, StartupError, type Settings } from './core/config';

const commands: Record<string, (settings: Settings, args: string[]) => Promise<void>> = { serve };

const [name = 'serve', ...args] = process.argv.slice(2);

try {
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command) {
    throw new StartupError(`Usage: machine-after-sales [${Object.keys(commands).join('|')}]`);
  }
  await command(readSettings(process.env), args);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

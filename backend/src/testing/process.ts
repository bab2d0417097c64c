import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { authRoutes } from '@after-sales/contract';
import { builtFile } from '../paths';
import { createClient, type Client } from './client';
import { TEST_SETUP_CODE } from './server';

type Env = Record<string, string | undefined>;

function spawnCommand(args: string[], env: Env): { child: ChildProcess; output: () => string } {
  const child = spawn(process.execPath, [builtFile('cli.js'), ...args], {
    env: { ...process.env, DATABASE_URL: '', PORT: '0', SETUP_CODE: TEST_SETUP_CODE, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  return { child, output: () => output };
}

/** Runs the built command line to its end. */
export async function runCommand(
  args: string[],
  env: Env
): Promise<{ status: number | null; output: string }> {
  const { child, output } = spawnCommand(args, env);
  await once(child, 'close');
  return { status: child.exitCode, output: output() };
}

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  output: () => string;
  clientFor(token?: string): Client;
  /** Resolves with the exit status. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The built server as a process of its own, as users run it. */
export async function spawnServer(env: Env, command = 'serve'): Promise<ServerProcess> {
  const { child, output } = spawnCommand([command], env);
  const closed = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout?.on('data', () => {
      const address = /running at (\S+)\n/.exec(output())?.[1];
      if (address) resolve(address);
    });
    void closed.then(() => reject(new Error(`The server did not start: ${output()}`)));
  });
  return {
    url,
    pid: child.pid,
    output,
    clientFor: (token) => createClient(url, token),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}

/** Does the first-run setup, and returns the administrator's token. */
export async function setUpOrganisation(anonymous: Client): Promise<string> {
  const { token } = await anonymous.call(authRoutes.setup, {
    body: {
      setupCode: TEST_SETUP_CODE,
      organisation: { name: 'Northern Machine Tools', timeZone: 'Asia/Shanghai', currency: 'CNY' },
      admin: { name: 'Ada Admin', email: 'admin@example.com' },
    },
  });
  return token;
}

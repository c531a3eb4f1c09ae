import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { devNull } from 'node:os';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Environment } from '../../../apps/server/src';

const ROOT = new URL('../../../', import.meta.url);

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has written to stdout and stderr. */
  output: () => string;
  /** Resolves to its exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/**
 * Runs a server and waits for it to log its port. It gets `env` and nothing from the shell or a
 * `.env` file, so a developer's real keys never reach it.
 */
async function launch(command: string, args: string[], env: Environment): Promise<ServerProcess> {
  const child = spawn(command, args, {
    cwd: ROOT,
    env: {
      PATH: dirname(process.execPath),
      DOTENV_PATH: devNull,
      WARMREAD_API_HOST: '127.0.0.1',
      WARMREAD_API_PORT: '0',
      ...env,
    },
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }

  const port = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findPort() {
      const found = /"port":(\d+)\D/.exec(output)?.[1];
      if (!found) return;
      child.stdout.off('data', findPort);
      resolve(found);
    });
    exitCode.then(code => reject(new Error(`Exited with ${code}: ${output}`)), reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    output: () => output,
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Runs the very script of `npm start`, which ends by becoming the server's process. */
export function spawnProductionServer(env: Environment): Promise<ServerProcess> {
  const manifest = readFileSync(new URL('package.json', ROOT), 'utf8');
  const { scripts } = JSON.parse(manifest) as { scripts: { start: string } };
  return launch('/bin/sh', ['-c', scripts.start], env);
}

export function spawnServer(entry: URL, env: Environment): Promise<ServerProcess> {
  return launch(process.execPath, ['--import', 'tsx', fileURLToPath(entry)], env);
}

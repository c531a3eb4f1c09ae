import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { devNull } from 'node:os';
import { fileURLToPath } from 'node:url';

import type { Environment } from '../../../apps/server/src';

export const PRODUCTION_ENTRY = new URL('../../../apps/server/src/main.ts', import.meta.url);

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has written to stdout and stderr. */
  output: () => string;
  /** Resolves to its exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/**
 * Runs an entry as `npm start` does, and waits for it to log its port. It gets `env` and nothing
 * from the shell or a `.env` file, so a developer's real keys never reach it.
 */
export async function spawnServer(entry: URL, env: Environment): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', fileURLToPath(entry)], {
    env: { DOTENV_PATH: devNull, WARMREAD_API_HOST: '127.0.0.1', WARMREAD_API_PORT: '0', ...env },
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

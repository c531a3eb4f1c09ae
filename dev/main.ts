import { config } from 'dotenv';
import { createServer } from 'vite';

import { previewConfig } from './browser/viteConfig';
import { DEFAULT_DATABASE_URL, startDevServer } from './server';

config({ quiet: true });
const { env } = process;
const apiPort = Number(env.WARMREAD_API_PORT || 8787);

const api = await startDevServer({
  databaseUrl: env.DATABASE_URL || DEFAULT_DATABASE_URL,
  port: apiPort,
  env,
}).catch((error: Error) =>
  console.error(`No AI readings until the server starts: ${error.message}`)
);
if (api)
  console.log(
    `Reading server: ${api.url} (${env.WARMREAD_ANTHROPIC_KEY ? 'real' : 'stand-in'} model)`
  );

const app = await createServer(previewConfig(api?.url ?? null));
await app.listen(Number(env.WARMREAD_WEB_PORT || 5173));
console.log(`Warmread: ${app.resolvedUrls?.local[0]}`);
if (process.stdout.isTTY) app.openBrowser();

import 'dotenv/config';

import { StartupError } from './errors';
import { createLog, describeError } from './log';
import { createAnthropicModel } from './model';
import { startServer } from './server';
import { readSettings } from './settings';
import { createAppStores } from './subscribers';

/** Goes on listening after the first signal, since npm passes Ctrl-C on as a second one. */
function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function main(): Promise<void> {
  const { core, anthropic, apple, google } = readSettings(process.env);
  const log = createLog(core.logLevel);
  if (!apple) log.warn('WARMREAD_APPLE_* is not set: App Store subscribers get the free tier');
  if (!google) log.warn('WARMREAD_GOOGLE_KEY_FILE is not set: Play subscribers get the free tier');

  const server = await startServer({
    settings: core,
    model: createAnthropicModel(anthropic),
    store: await createAppStores({ apple, google }),
    log,
  });
  // Node would print the whole error, and from here on one may hold a message.
  process.on('uncaughtException', error => {
    log.fatal({ error: describeError(error) }, 'crashed');
    process.exit(1);
  });

  log.info({ signal: await stopSignal() }, 'stopping');
  await server.close();
}

try {
  await main();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(`Warmread's server did not start. ${error.message}`);
  process.exitCode = 1;
}

import {
  createAnthropicModel,
  createLog,
  type Environment,
  readAnthropicSettings,
  readCoreSettings,
  startServer,
} from '../../apps/server/src';
import { createDatabaseIfMissing } from './databases';
import { createStandInModel } from './standInModel';
import { createStandInStore } from './standInStore';

/** The stand-in store gives Premium to anyone who asks, so this server stays on loopback. */
const HOST = '127.0.0.1';

interface DevServerOptions {
  databaseUrl: string;
  /** 0 takes any free port. */
  port: number;
  /** Other `WARMREAD_*` settings. `WARMREAD_LOG_LEVEL: 'silent'` turns the log off. */
  env?: Environment;
}

export interface DevServer {
  url: string;
  close: () => Promise<void>;
}

/** The real server with the stand-in store and, unless `env` has a key, the stand-in model. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, port, env = {} } = options;
  const settings = readCoreSettings({
    ...env,
    DATABASE_URL: databaseUrl,
    WARMREAD_API_HOST: HOST,
    WARMREAD_API_PORT: String(port),
  });
  const model = env.WARMREAD_ANTHROPIC_KEY
    ? createAnthropicModel(readAnthropicSettings(env))
    : createStandInModel();

  await createDatabaseIfMissing(settings.database.url);
  const server = await startServer({
    settings,
    model,
    store: createStandInStore(),
    log: createLog(settings.logLevel),
  });
  return { url: `http://${HOST}:${server.port}`, close: () => server.close() };
}

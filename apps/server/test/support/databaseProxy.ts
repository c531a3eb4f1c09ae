import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a server and PostgreSQL, to play a restart without touching the real one. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const server = createServer(client => {
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).on('close', () => to.destroy());
      from.pipe(to);
    }
  });
  const listen = port => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);

  const { port } = server.address();
  return {
    url: Object.assign(new URL(databaseUrl), { hostname: '127.0.0.1', port }).href,
    /** Drops every connection and refuses new ones. */
    stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
    restart: () => listen(port),
    /** Leaves the present connections open but dead, as a failover does. */
    stall: () => sockets.forEach(socket => socket.unpipe()),
  };
}

/** The address of a port that we held a moment ago, so nothing listens there. */
export async function unreachableDatabaseUrl(password) {
  const proxy = await startDatabaseProxy(`postgres://warmread:${password}@127.0.0.1/warmread`);
  proxy.stop();
  return proxy.url;
}

import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface ApiCall {
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
  /** Resolves once it is answered or the caller hangs up. */
  closed: Promise<unknown>;
}

export interface ApiAnswer {
  status: number;
  body: unknown;
}

export interface LoopbackApi {
  url: string;
  calls: ApiCall[];
  /** Replace it to change how the API behaves. */
  answer: (call: ApiCall) => ApiAnswer | Promise<ApiAnswer>;
  close: () => void;
}

/** A JSON API on loopback, for a vendor's real SDK to talk to. */
export async function startLoopbackApi(answer: LoopbackApi['answer']): Promise<LoopbackApi> {
  const server = createServer((request, response) => {
    const { url: path = '', headers } = request;
    const closed = once(response, 'close');
    const respond = async (body: string) => {
      const call = { path, headers, body, closed };
      api.calls.push(call);
      const reply = await api.answer(call);
      response.writeHead(reply.status, { 'content-type': 'application/json' });
      response.end(JSON.stringify(reply.body));
    };
    text(request)
      .then(respond)
      .catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const api: LoopbackApi = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls: [],
    answer,
    close: () => server.close().closeAllConnections(),
  };
  return api;
}

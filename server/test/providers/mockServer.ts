import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** `routes` maps "METHOD /path/*" to a function that gives `[status, body]`. */
export async function startMockServer(routes) {
  const requests = [];
  const faults = { down: false, beforeAnswer: async (_request) => {} };
  const server = createServer(async (incoming, response) => {
    const raw = await text(incoming);
    const line = `${incoming.method} ${incoming.url}`;
    const body = raw.startsWith('{') ? JSON.parse(raw) : raw;
    const request = { line, headers: incoming.headers, raw, body };
    requests.push(request);
    let answer = [faults.down ? 503 : 404];
    for (const [pattern, handle] of faults.down ? [] : Object.entries(routes)) {
      const match = new RegExp(`^${pattern.replace('*', '([^/]+)')}$`).exec(line);
      if (match) answer = handle(request, match[1]);
    }
    await faults.beforeAnswer(request);
    response.writeHead(answer[0], { 'content-type': 'application/json' });
    response.end(JSON.stringify(answer[1]));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    faults,
    close: () => server.close().closeAllConnections(),
  };
}

export const basic = (user: string, secret: string) => `Basic ${btoa(`${user}:${secret}`)}`;

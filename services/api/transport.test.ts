import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createAxiosTransport } from './axiosTransport';
import { send } from './transport';

// Node, like a browser, sends a body as it is given.
vi.mock('./gzip', () => import('./gzip.web'));

const request = { method: 'GET', path: '/projects' } as const;

async function transportTo(listener: RequestListener, silenceMs?: number) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return createAxiosTransport(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, silenceMs);
}

it('gives up on a server that goes silent halfway', async () => {
  const transport = await transportTo((_request, response) => response.write('{"projects":['), 200);
  await expect(send(transport, request)).rejects.toMatchObject({ code: 'unreachable' });
});

it('waits for a download that outlasts the limit but keeps coming, and reports its bytes', async () => {
  const transport = await transportTo(async (_request, response) => {
    response.write('{');
    for (let piece = 0; piece < 40; piece++) await sleep(100, response.write(' '));
    response.end('}');
  }, 3_000);
  const reported: number[] = [];
  const text = await send(transport, { ...request, onProgress: (bytes) => reported.push(bytes) });
  expect(text).toHaveLength(42);
  expect(reported.some((bytes) => bytes > 1 && bytes < 42)).toBe(true);
});

it("takes a portal's page for no answer", async () => {
  const transport = await transportTo((_request, response) => response.end('<html>Welcome to the site Wi-Fi</html>'));
  await expect(send(transport, request)).rejects.toMatchObject({ code: 'unreachable', status: 0 });
});

it("passes on the server's code, and how long it asks to wait", async () => {
  const transport = await transportTo((_request, response) =>
    response.writeHead(429, { 'Retry-After': '30' }).end('{"error":"rate_limited","message":"Wait."}'),
  );
  await expect(send(transport, request)).rejects.toMatchObject({ code: 'rate_limited', retryAfterMs: 30_000 });
});

it("reads a proxy's own 413 page as too large", async () => {
  const transport = await transportTo((_request, response) => response.writeHead(413).end('<h1>Too large</h1>'));
  await expect(send(transport, request)).rejects.toMatchObject({ code: 'too_large' });
});

it.each([
  [10, undefined],
  [10_000, 'gzip'],
])('a body of %i words arrives whole, encoded as %s', async (count, encoding) => {
  const transport = await transportTo(async (incoming, response) => {
    const bytes = await buffer(incoming);
    const { 'content-encoding': encoding, 'content-type': type } = incoming.headers;
    response.end(JSON.stringify({ encoding, type, body: JSON.parse(String(encoding ? gunzipSync(bytes) : bytes)) }));
  });
  const body = { words: Array(count).fill('Hormigón 🧱') };
  const echo = JSON.parse(await send(transport, { method: 'POST', path: '/echo', body }));
  expect(echo).toEqual({ encoding, type: 'application/json', body });
});

it.each([400, 403, 415, 502])('behind a proxy that answers gzip with %i, long bodies go plain', async (status) => {
  const encodings: unknown[] = [];
  const transport = await transportTo(async (incoming, response) => {
    const bytes = await buffer(incoming);
    encodings.push(incoming.headers['content-encoding']);
    if (encodings.at(-1)) response.writeHead(status).end('<h1>No</h1>');
    else response.end(bytes);
  });
  const long = { method: 'POST', path: '/echo', body: { words: 'Pour deck '.repeat(2_000) } } as const;
  for (let call = 0; call < 2; call++) expect(JSON.parse(await send(transport, long))).toEqual(long.body);
  expect(encodings).toEqual(['gzip', undefined, undefined]);
});

it('goes on compressing after a refusal that gzip did not cause', async () => {
  const encodings: unknown[] = [];
  const transport = await transportTo(async (incoming, response) => {
    await buffer(incoming);
    encodings.push(incoming.headers['content-encoding']);
    response.writeHead(encodings.length <= 2 ? 500 : 200).end('{}');
  });
  const long = { method: 'POST', path: '/echo', body: { words: 'Pour deck '.repeat(2_000) } } as const;
  await expect(send(transport, long)).rejects.toMatchObject({ code: 'server_error' });
  await send(transport, long);
  expect(encodings).toEqual(['gzip', undefined, 'gzip']);
});

// React Native's own networking needs a phone. Node's takes its place, and treats a body as the phone's source does.
import { runInThisContext } from 'node:vm';
import { gzipSync } from 'node:zlib';
import { Platform } from 'react-native';

export const radio = {
  /** Switched off, the phone's network refuses every call. */
  on: true,
  /** How the server answered each call that asked for gzip. */
  gzipStatuses: [] as number[],
};

// Node's own lie outside Jest's sandbox.
const { fetch, Request, Response, Headers, AbortController } = runInThisContext('globalThis');

/** Both systems gzip text when given the header. Android drops the header from bytes, and iOS sends them as they are. */
async function sendAsGzip(request: Request): Promise<Response> {
  const given = Buffer.from(await request.arrayBuffer());
  const isText = given.toString('utf8', 0, 1) === '{';
  const headers = new Headers(request.headers);
  headers.delete('content-length');
  if (!isText && Platform.OS === 'android') headers.delete('content-encoding');
  const response = await fetch(request.url, {
    method: request.method,
    headers,
    body: isText ? gzipSync(given) : given,
  });
  radio.gzipStatuses.push(response.status);
  return response;
}

async function overRadio(...call: unknown[]): Promise<Response> {
  if (!radio.on) throw new TypeError('Network request failed');
  const request = new Request(...call);
  return request.headers.get('content-encoding') === 'gzip' ? sendAsGzip(request) : fetch(request);
}

export function connectToNode(): void {
  // By its path, since under Jest the name leads to the stub for browsers.
  const { WebSocket } = require('../node_modules/ws/index.js');
  Object.assign(globalThis, { fetch: overRadio, Request, Response, Headers, AbortController, WebSocket });
}

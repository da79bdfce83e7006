import axios from 'axios';
import { gzip } from './gzip';
import type { Transport } from './transport';

/** Long enough for a busy server to apply a full batch, short enough that "Sync now" gives an answer. */
const SILENCE_MS = 20_000;

/** Bytes count as sent once the system has buffered them. Allow for 256 kB of those leaving at 5 kB a second. */
const timeToLeave = (bytes: number): number => Math.min(bytes, 256_000) / 5;

/** Above the smallest batch to which failures cut a queue, so that a proxy which refuses gzip only slows it down. */
const COMPRESS_FROM = 16_000;

/** A site's uplink is the slowest part of sending a long queue, which compresses to about a fifth. */
async function encode(body: unknown): Promise<{ data?: unknown; headers: Record<string, string | false> }> {
  if (body === undefined) return { headers: { 'Content-Type': false } };
  const text = JSON.stringify(body);
  const headers = { 'Content-Type': 'application/json' };
  if (text.length < COMPRESS_FROM) return { data: text, headers };
  return { data: await gzip(text), headers: { ...headers, 'Content-Encoding': 'gzip' } };
}

/** Gives up after a silence, not after a total time: a large plan on one bar of signal may take minutes. */
export function createAxiosTransport(server: string, silenceMs: number = SILENCE_MS): Transport {
  const client = axios.create({ baseURL: server, responseType: 'text', validateStatus: null });

  return async ({ method, path, query, body, onProgress }, accessToken) => {
    const encoded = await encode(body);
    const abort = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const waitAgain = (extraMs: number = 0): void => {
      clearTimeout(timer);
      timer = setTimeout(() => abort.abort(), silenceMs + extraMs);
    };
    let settled = false;

    waitAgain();
    try {
      const { status, data, headers } = await client.request<string>({
        method,
        url: path,
        params: query,
        data: encoded.data,
        headers: { ...encoded.headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
        signal: abort.signal,
        // axios throttles progress, so a last report can come after the answer.
        onUploadProgress: ({ loaded }) => settled || waitAgain(timeToLeave(loaded)),
        onDownloadProgress: ({ loaded }) => {
          if (settled) return;
          waitAgain();
          onProgress?.(loaded);
        },
      });
      return { status, text: data, retryAfter: headers['retry-after'] as string | undefined };
    } finally {
      settled = true;
      clearTimeout(timer);
    }
  };
}

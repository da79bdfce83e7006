import axios from 'axios';
import type { Transport } from './transport';

/** Long enough for a busy server to apply a full batch, short enough that "Sync now" gives an answer. */
const SILENCE_MS = 20_000;

/** Bytes count as sent once the system has buffered them. Allow for 256 kB of those leaving at 5 kB a second. */
const timeToLeave = (bytes: number): number => Math.min(bytes, 256_000) / 5;

/** Gives up after a silence, not after a total time: a large plan on one bar of signal may take minutes. */
export function createAxiosTransport(server: string, silenceMs: number = SILENCE_MS): Transport {
  const client = axios.create({ baseURL: server, responseType: 'text', validateStatus: null });

  return async ({ method, path, query, body, onProgress }, accessToken) => {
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
        data: body,
        headers: {
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...(body === undefined && { 'Content-Type': false }),
        },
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

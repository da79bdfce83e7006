import axios from 'axios';
import type { Transport } from './transport';

/** Long enough for a busy server to apply a full batch, short enough that "Sync now" gives an answer. */
const SILENCE_MS = 20_000;

/** Gives up after a silence, not after a total time: a large plan on one bar of signal may take minutes. */
export function createAxiosTransport(server: string, silenceMs: number = SILENCE_MS): Transport {
  const client = axios.create({ baseURL: server, responseType: 'text', validateStatus: null });

  return async ({ method, path, query, body, onProgress }, accessToken) => {
    const abort = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const waitAgain = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => abort.abort(), silenceMs);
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
        onUploadProgress: () => settled || waitAgain(),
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

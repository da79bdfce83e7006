import axios from 'axios';
import { gzipBody } from './gzip';
import type { Reply, Transport } from './transport';
import type { ApiRequest } from './types';

/** Long enough for a busy server to apply a full batch, short enough that "Sync now" gives an answer. */
const SILENCE_MS = 20_000;

/** Bytes count as sent once the system has buffered them. Allow for 256 kB of those leaving at 5 kB a second. */
const timeToLeave = (bytes: number): number => Math.min(bytes, 256_000) / 5;

/** A site's uplink is the slowest part of sending a long queue, which compresses to about a fifth. */
const COMPRESS_FROM = 16_000;

/** An old token, too large a body and a busy server: sending more bytes would help with none of these. */
const NOT_ABOUT_GZIP = [401, 413, 429, 503];

interface Payload {
  data?: unknown;
  headers: Record<string, string | false>;
}

const JSON_TYPE = { 'Content-Type': 'application/json' };

/** Gives up after a silence, not after a total time: a large plan on one bar of signal may take minutes. */
export function createAxiosTransport(server: string, silenceMs: number = SILENCE_MS): Transport {
  const client = axios.create({ baseURL: server, responseType: 'text', validateStatus: null });

  async function call(
    { method, path, query, onProgress }: ApiRequest,
    payload: Payload,
    accessToken?: string,
  ): Promise<Reply> {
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
        data: payload.data,
        headers: { ...payload.headers, ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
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
  }

  let refusesGzip = false;
  return async (request, accessToken) => {
    if (request.body === undefined) return call(request, { headers: { 'Content-Type': false } }, accessToken);
    const text = JSON.stringify(request.body);
    const sendPlain = (): Promise<Reply> => call(request, { data: text, headers: JSON_TYPE }, accessToken);
    if (refusesGzip || text.length < COMPRESS_FROM) return sendPlain();

    const headers = { ...JSON_TYPE, 'Content-Encoding': 'gzip' };
    const reply = await call(request, { data: await gzipBody(text), headers }, accessToken);
    if (reply.status < 400 || NOT_ABOUT_GZIP.includes(reply.status)) return reply;
    // Some proxies refuse gzip. Only a batch of changes is this long, and sending one twice does no harm.
    const plainReply = await sendPlain();
    refusesGzip = plainReply.status < 300;
    return plainReply;
  };
}

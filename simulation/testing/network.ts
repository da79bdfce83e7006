import type { Reply } from '@/services/api/transport';
import type { ApiRequest } from '@/services/api/types';
import { SECOND } from './timeline';
import type { World } from './world';

export const NETWORK_FAULTS = [
  'lost request',
  'lost reply',
  'duplicate',
  'late reply',
  'portal',
  'cut off',
  'refused',
  'busy',
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

const TIMEOUT = 15 * SECOND;

const CANNED: Partial<Record<NetworkFault, Reply>> = {
  portal: { status: 200, text: '<html><body>Welcome to the site Wi-Fi</body></html>' },
  refused: { status: 503, text: '{"error":"unavailable","message":"Later"}' },
  busy: { status: 429, text: '{"error":"rate_limited","message":"Later"}', retryAfter: '5' },
};

/** Carries one request to the real server. `answer` gets the reply, or nothing when the call timed out. */
export function carry(
  { timeline, random, site }: World,
  { method, path, query, body }: ApiRequest,
  token: string | undefined,
  fault: NetworkFault | undefined,
  answer: (reply?: Reply) => void,
) {
  const payload = JSON.stringify(body);
  const latency = () => random.between(5, 150);
  async function deliver(): Promise<Reply> {
    const response = await site.server.app.inject({
      method,
      url: path,
      query: Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== undefined)) as Record<
        string,
        string
      >,
      payload,
      headers: {
        ...(payload && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    if (response.statusCode >= 500 || response.statusCode === 400) throw new Error(`${path}: ${response.body}`);
    return { status: response.statusCode, text: response.body };
  }

  if (fault === 'lost request') return timeline.after(random.pick([10, TIMEOUT]), () => answer());
  if (fault && CANNED[fault]) return timeline.after(latency(), () => answer(CANNED[fault]));
  if (fault === 'duplicate') timeline.after(random.between(0, 60 * SECOND), deliver);
  timeline.after(latency(), async () => {
    const reply = await deliver();
    const lastLineEnd = reply.text.lastIndexOf('\n', reply.text.length - 2);
    const cut = random.chance(0.5) && lastLineEnd > 0 ? lastLineEnd + 1 : Math.floor(reply.text.length * random.next());
    if (fault === 'lost reply') timeline.after(TIMEOUT, () => answer());
    else if (fault === 'late reply') timeline.after(random.between(2 * SECOND, TIMEOUT), () => answer(reply));
    else
      timeline.after(latency(), () =>
        answer(fault === 'cut off' ? { ...reply, text: reply.text.slice(0, cut) } : reply),
      );
  });
}

import { createAxiosTransport } from '../../api/axiosTransport';
import type { Reply, Transport } from '../../api/transport';
import { createTabs } from '../../platform/tabs';
import type { KeyValueStore } from '../../storage/types';
import { createSession } from '../session';
import type { TokenStore } from '../types';

export function memoryStorage() {
  const values = new Map<string, string>();
  const storage: KeyValueStore = {
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setItem: async (key, value) => void values.set(key, value),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
}

/** What becomes of a request. `deliver` takes it to the real server. */
type Network = (path: string, deliver: () => Promise<Reply>) => Promise<Reply>;

export const working: Network = (_path, deliver) => deliver();
export const noSignal: Network = () => Promise.reject(new Error('No signal'));

/** One device's storage, token and network. Each `open` is a start of the app, or another tab. */
export function testDevice(server: string) {
  const http = createAxiosTransport(server);
  const lock = createTabs('test');
  const listeners = new Set<{ tab: object; hear: (topic: string) => void }>();
  const timers = new Set<() => void>();

  const device = {
    storage: memoryStorage(),
    refreshToken: undefined as string | undefined,
    network: working,
    /** The path of every request that the app tried to send. */
    sent: [] as string[],
    tokens: {
      present: async () => (device.refreshToken ? { refreshToken: device.refreshToken } : null),
      keep: async (token) => void (device.refreshToken = token),
      forget: async () => void (device.refreshToken = undefined),
    } as TokenStore,

    fireTimers() {
      const due = [...timers];
      timers.clear();
      due.forEach((task) => task());
    },
    hasTimers: () => timers.size > 0,

    async open({ hearsOtherTabs = true } = {}) {
      const tab = {};
      const transport: Transport = (request, token) => {
        device.sent.push(request.path);
        return device.network(request.path, () => http(request, token));
      };
      const session = createSession({
        server,
        transport,
        tokens: device.tokens,
        storage: device.storage,
        clock: {
          now: Date.now,
          after(_ms, task) {
            timers.add(task);
            return () => timers.delete(task);
          },
        },
        tabs: {
          exclusive: lock.exclusive,
          announce: (topic) => listeners.forEach((listener) => listener.tab !== tab && listener.hear(topic)),
          onAnnounce(hear) {
            const listener = { tab, hear };
            if (hearsOtherTabs) listeners.add(listener);
            return () => listeners.delete(listener);
          },
        },
      });
      await session.start();
      return session;
    },
  };
  return device;
}

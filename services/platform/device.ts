import { CAN_CHANGE_SERVER, DEFAULT_SERVER } from '@/config/server';
import { createAxiosTransport } from '../api/axiosTransport';
import type { Transport } from '../api/transport';
import { createSession } from '../session/session';
import type { Session } from '../session/types';
import { clock } from './clock';
import { readDeviceId } from './ids';
import { storage } from './storage';
import { createTabs } from './tabs';
import { createTokenStore } from './tokenStore';

/** This device, pointed at one server. */
export interface Device {
  id: string;
  server: string;
  transport: Transport;
  session: Session;
}

const SERVER_KEY = 'device/server';
const tabs = createTabs('weekboard/session');

export const keepServer = (server: string): Promise<void> => storage.setItem(SERVER_KEY, server);

/** Needs no network. Rejects when storage will not answer, which is not the same as nobody being signed in. */
export async function openDevice(): Promise<Device> {
  const chosen = CAN_CHANGE_SERVER ? (await storage.getMany([SERVER_KEY]))[SERVER_KEY] : null;
  const server = chosen ?? DEFAULT_SERVER;
  // First, so that storage opens while the rest is built.
  const deviceId = readDeviceId(storage, tabs);
  const transport = createAxiosTransport(server);
  const session = createSession({ server, transport, tokens: createTokenStore(server), storage, tabs, clock });
  const [id] = await Promise.all([deviceId, session.start()]);
  return { id, server, transport, session };
}

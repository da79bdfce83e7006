import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { Changed } from '@/models/packed/messages';
import { manualClock, startTestServer, type TestServerOptions } from './server';

// Each of these cleans up after the Vitest test that calls it.

export async function serverForTest(options: Omit<TestServerOptions, 'clock'> = {}) {
  const clock = manualClock();
  const server = await startTestServer({ clock, ...options });
  onTestFinished(() => server.close());
  return { ...server, clock };
}

export function folderForTest(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'weekboard-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** For `expect.poll`: long enough for a busy machine. */
export const PATIENCE = { timeout: 30_000 };

/** A connected socket, and every `changed` event that it has heard. Rejects with the server's refusal. */
export async function socketForTest(origin: string, token: unknown, form?: string) {
  const socket = io(origin, { transports: ['websocket'], auth: { token, form }, reconnection: false, forceNew: true });
  onTestFinished(() => void socket.close());
  const heard: Changed[] = [];
  socket.on('changed', (event) => heard.push(event));
  await new Promise<void>((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return {
    socket,
    heard,
    watch: (projectId: unknown): Promise<boolean> => socket.emitWithAck('watch', projectId),
    /** A round trip: whatever this server had already sent has arrived by its end. */
    settle: () => socket.emitWithAck('watch', null),
  };
}

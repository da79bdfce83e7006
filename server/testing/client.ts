import { randomUUID } from 'node:crypto';
import type { Draft, Project, Role, User } from '@/models/types';

export const PASSWORD = 'correct horse battery';

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';
export interface Answer {
  status: number;
  /** Parsed if it is JSON. */
  body: any;
  headers: Record<string, any>;
}
export type Call = (method: Method, url: string, body?: unknown, headers?: Record<string, string>) => Promise<Answer>;

export interface TestUser extends User {
  accessToken: string;
  refreshToken: string;
  call: Call;
}

export function toAnswer(status: number, headers: Record<string, any>, text: string): Answer {
  return { status, headers, body: text && headers['content-type']?.includes('json') ? JSON.parse(text) : text };
}

/** Calls a server over real HTTP. */
export const callOver =
  (origin: string): Call =>
  async (method, url, body, headers) => {
    const response = await fetch(origin + url, {
      method,
      redirect: 'manual',
      headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return toAnswer(response.status, Object.fromEntries(response.headers), await response.text());
  };

export const withToken =
  (call: Call, accessToken: string): Call =>
  (method, url, body, headers) =>
    call(method, url, body, { authorization: `Bearer ${accessToken}`, ...headers });

/** The body of an answer that must have succeeded. */
export async function ok(answer: Promise<Answer>) {
  const { status, body } = await answer;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

export async function signUp(
  call: Call,
  displayName = 'Pat Planner',
  email = `${randomUUID()}@example.com`,
): Promise<TestUser> {
  const { user, ...tokens } = await ok(call('POST', '/auth/sign-up', { email, password: PASSWORD, displayName }));
  return { ...user, ...tokens, call: withToken(call, tokens.accessToken) };
}

/** Subscribes the owner first. */
export async function createProject(owner: TestUser, fields: Partial<Project> = {}): Promise<Project> {
  await ok(owner.call('POST', '/subscription', { planId: 'yearly' }));
  return ok(owner.call('POST', '/projects', { name: 'Riverside', weekStartDay: 1, timeZone: 'UTC', ...fields }));
}

export async function join(user: TestUser, planner: TestUser, projectId: string, role: Role, companyId?: string) {
  const { code } = await ok(planner.call('POST', `/projects/${projectId}/invites`, { role, companyId }));
  await ok(user.call('POST', '/invites/redeem', { code }));
  return user;
}

/** The body of `POST /projects/:id/changes`. */
export function batchOf(drafts: Draft[], at = Date.now()) {
  const changes = drafts.map((draft) => ({ id: randomUUID(), rev: null, at: new Date(at).toISOString(), ...draft }));
  return { deviceId: randomUUID(), changes };
}

import { randomUUID } from 'node:crypto';

export interface TestUser {
  id: string;
  name: string;
  email: string;
  password: string;
  serverUrl: string;
  /** Calls the API as this user. Resolves to the answer's JSON, and throws unless it is a 2xx. */
  api(method: string, path: string, body?: unknown): Promise<any>;
}

async function call(url: string, method: string, body: unknown, token?: string) {
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

export async function signUp(serverUrl: string, name: string, { subscribed = false } = {}): Promise<TestUser> {
  const credentials = { email: `${randomUUID().slice(0, 8)}@example.test`, password: `pw-${randomUUID()}` };
  const { accessToken, user } = await call(`${serverUrl}/auth/sign-up`, 'POST', { ...credentials, displayName: name });
  const api: TestUser['api'] = (method, path, body) => call(serverUrl + path, method, body, accessToken);
  if (subscribed) await api('POST', '/subscription', { planId: 'monthly' });
  return { id: user.id, name, ...credentials, serverUrl, api };
}

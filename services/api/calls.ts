import type { Calendar, Invite, Member, Project, User } from '@/models/types';
import { parseAnswer } from './transport';
import type { Api, ApiRequest } from './types';

export type Assignment = Pick<Member, 'role' | 'companyId'>;

export const ask = async <Answer>(api: Api, request: ApiRequest): Promise<Answer> =>
  parseAnswer<Answer>(await api(request));

const projectPath = (projectId: string): string => `/projects/${encodeURIComponent(projectId)}`;
const memberPath = (projectId: string, userId: string): string =>
  `${projectPath(projectId)}/members/${encodeURIComponent(userId)}`;

// These calls need a connection. Each rejects with an `ApiError`. Plan data goes through services/sync instead.

export async function fetchAccount(api: Api): Promise<User> {
  return (await ask<{ user: User }>(api, { method: 'GET', path: '/account' })).user;
}

export async function renameAccount(api: Api, displayName: string): Promise<User> {
  return (await ask<{ user: User }>(api, { method: 'PATCH', path: '/account', body: { displayName } })).user;
}

export async function changePassword(api: Api, body: { currentPassword: string; newPassword: string }): Promise<void> {
  await api({ method: 'POST', path: '/account/password', body });
}

export const createProject = (api: Api, body: Calendar & { name: string }): Promise<Project> =>
  ask(api, { method: 'POST', path: '/projects', body });

export async function deleteProject(api: Api, projectId: string): Promise<void> {
  await api({ method: 'DELETE', path: projectPath(projectId) });
}

export const createInvite = (api: Api, projectId: string, body: Assignment): Promise<Invite> =>
  ask(api, { method: 'POST', path: `${projectPath(projectId)}/invites`, body });

/** Resolves to the id of the project that was joined. */
export async function redeemInvite(api: Api, code: string): Promise<string> {
  return (await ask<{ projectId: string }>(api, { method: 'POST', path: '/invites/redeem', body: { code } })).projectId;
}

export const updateMember = (api: Api, projectId: string, userId: string, body: Assignment): Promise<Member> =>
  ask(api, { method: 'PATCH', path: memberPath(projectId, userId), body });

/** With one's own id, this leaves the project. */
export async function removeMember(api: Api, projectId: string, userId: string): Promise<void> {
  await api({ method: 'DELETE', path: memberPath(projectId, userId) });
}
